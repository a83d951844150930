import { memo, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type LatLng, type MapMarkerProps, Marker, Polygon, Polyline } from 'react-native-maps';

import { Text } from '../../components/Text';
import { findLabelPosition, type Position } from '../../lib/geometry';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { getFillColor, type MapDrawing, type MapPolygon } from '../maps';

const CENTER = { x: 0.5, y: 0.5 };
const REDRAW_DURATION_MS = 1000;

export function toLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return [longitude, latitude];
}

/**
 * The SDK shows a bitmap of the child, and redrawing it on each frame is costly. So it is redrawn only
 * until the child has been laid out, and a changed child needs a new `key`.
 */
function ViewMarker(props: MapMarkerProps): ReactElement {
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRedrawing(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker anchor={CENTER} tracksViewChanges={isRedrawing} {...props} />;
}

interface LabelledPolygonProps {
  polygon: MapPolygon;
  hasLabel: boolean;
  onPress?: (id: string) => void;
}

function LabelledPolygonView({ polygon, hasLabel, onPress }: LabelledPolygonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { color, fillOpacity, strokeWidth } = polygon.style;
  const pressPolygon = (): void => onPress?.(polygon.id);
  return (
    <>
      <Polygon
        coordinates={polygon.ring.map(toLatLng)}
        strokeColor={colors[color]}
        strokeWidth={strokeWidth}
        fillColor={getFillColor(colors[color], fillOpacity)}
        tappable={Boolean(onPress)}
        onPress={pressPolygon}
      />
      {hasLabel && (
        <ViewMarker
          key={`${polygon.label} ${isDark}`}
          coordinate={toLatLng(findLabelPosition(polygon.ring))}
          accessibilityLabel={polygon.accessibilityLabel}
          onPress={pressPolygon}
        >
          <Text variant="secondaryStrong" maxScale={1}>
            {polygon.label}
          </Text>
        </ViewMarker>
      )}
    </>
  );
}

export const LabelledPolygon = memo(LabelledPolygonView);

export function DrawingShapes({ drawing }: { drawing: MapDrawing }): ReactElement {
  const color = useTheme().colors[drawing.color];
  const styles = useStyles();
  const coordinates = drawing.vertices.map(toLatLng);
  const stroke = { coordinates, strokeColor: color, strokeWidth: 3, zIndex: 1 };
  return (
    <>
      {coordinates.length === 2 && <Polyline {...stroke} />}
      {coordinates.length > 2 && <Polygon {...stroke} fillColor={getFillColor(color)} tappable={false} />}
      {coordinates.map((coordinate, index) => {
        const isSelected = index === drawing.selectedIndex;
        return (
          <ViewMarker
            key={`${index} ${isSelected}`}
            coordinate={coordinate}
            zIndex={2}
            draggable
            accessibilityLabel={drawing.getVertexLabel(index)}
            onPress={() => drawing.onSelectVertex(index)}
            onDragEnd={event => drawing.onMoveVertex(index, toPosition(event.nativeEvent.coordinate))}
          >
            <View collapsable={false} style={styles.target}>
              <View style={[styles.dot, isSelected && styles.selectedDot]} />
            </View>
          </ViewMarker>
        );
      })}
    </>
  );
}

export function PositionMarker({ position }: { position: Position }): ReactElement {
  const styles = useStyles();
  return (
    <ViewMarker testID="position-marker" coordinate={toLatLng(position)} zIndex={1}>
      <View collapsable={false} style={styles.halo}>
        <View style={[styles.dot, styles.positionDot]} />
      </View>
    </ViewMarker>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyles(({ colors }) => ({
  target: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  halo: {
    ...centered,
    width: 30,
    height: 30,
    borderRadius: 15,
    backgroundColor: getFillColor(colors.accent),
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  selectedDot: { width: 24, height: 24, backgroundColor: colors.warning },
  positionDot: { borderColor: colors.onPrimary, backgroundColor: colors.accent },
}));
