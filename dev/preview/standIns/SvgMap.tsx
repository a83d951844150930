import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLabelPosition, type Position, type Size } from '../../../src/lib/geometry';
import { getFillColor, type MapViewProps } from '../../../src/platform/maps';
import { FONTS, MIN_TOUCH_SIZE, useTheme } from '../../../src/theme';
import { useMapGestures } from './useMapGestures';

const MIN_LABELLED_WIDTH = 18;
const SVG_STYLE = { touchAction: 'none', userSelect: 'none' } as const;

/** Draws the polygons without tiles. `localStorage['dev/map'] = 'failing'` simulates a tile failure. */
export function SvgMap(props: MapViewProps): ReactElement {
  const { onFailure } = props;
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    if (localStorage.getItem('dev/map') === 'failing') {
      onFailure();
    }
  }, [onFailure]);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SvgMapContent {...props} size={size} />}
    </View>
  );
}

function SvgMapContent({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { polygons, drawing, position, isStatic } = props;
  const { colors, isDark } = useTheme();
  const { projection, vertices, handlers } = useMapGestures(props, size);
  const groundColor = isDark ? colors.surface : colors.surfaceRaised;
  const formatPoints = (positions: Position[]): string => positions.map(projection.toPoint).join(' ');
  const translateTo = (target: Position): string => `translate(${projection.toPoint(target)})`;

  return (
    <svg
      data-testid="map"
      width={size.width}
      height={size.height}
      style={SVG_STYLE}
      {...(!isStatic && handlers)}
    >
      <rect width="100%" height="100%" fill={groundColor} />
      {/* A wide stroke around each polygon stands in for the streets. */}
      <g stroke={isDark ? colors.border : colors.surface} strokeWidth={14} strokeLinejoin="round" fill="none">
        {polygons.map(({ id, ring }) => (
          <polygon key={id} points={formatPoints(ring)} />
        ))}
      </g>
      {polygons.map(({ id, ring, bounds, style, label, accessibilityLabel }) => {
        const width = projection.toPoint([bounds.east, 0])[0] - projection.toPoint([bounds.west, 0])[0];
        return (
          <g key={id}>
            <polygon points={formatPoints(ring)} fill={groundColor} />
            <polygon
              role="img"
              aria-label={accessibilityLabel}
              data-polygon-id={id}
              points={formatPoints(ring)}
              fill={getFillColor(colors[style.color], style.fillOpacity)}
              stroke={colors[style.color]}
              strokeWidth={style.strokeWidth}
              strokeLinejoin="round"
            />
            {width > MIN_LABELLED_WIDTH && (
              <text
                aria-hidden
                transform={translateTo(findLabelPosition(ring))}
                textAnchor="middle"
                dominantBaseline="central"
                fontFamily={FONTS.medium}
                fontSize={width > 60 ? 15 : 12}
                fill={colors.text}
                pointerEvents="none"
              >
                {label}
              </text>
            )}
          </g>
        );
      })}
      {position && (
        <g data-testid="position-marker" transform={translateTo(position)} pointerEvents="none">
          <circle r={15} fill={getFillColor(colors.accent)} />
          <circle r={7} fill={colors.accent} stroke={colors.onPrimary} strokeWidth={2} />
        </g>
      )}
      {drawing && (
        <g>
          <polygon
            points={formatPoints(vertices)}
            fill={getFillColor(colors[drawing.color])}
            stroke={colors[drawing.color]}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {vertices.map((vertex, index) => (
            <g key={index} transform={translateTo(vertex)}>
              <circle
                r={index === drawing.selectedIndex ? 11 : 7}
                fill={index === drawing.selectedIndex ? colors.warning : colors.background}
                stroke={colors.text}
                strokeWidth={2}
              />
              <circle
                role="img"
                aria-label={drawing.getVertexLabel(index)}
                data-vertex-index={index}
                r={MIN_TOUCH_SIZE / 2}
                fill="transparent"
              />
            </g>
          ))}
        </g>
      )}
    </svg>
  );
}
