import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';

import { Text } from '../../components/Text';
import { findLabelPosition, type Position } from '../../lib/geometry';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { getFillColor, type MapDrawing, type MapPolygon } from '../maps';

const CENTER = { x: 0.5, y: 0.5 };

export function toLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return [longitude, latitude];
}

interface LabelledPolygonProps {
  polygon: MapPolygon;
  hasLabel: boolean;
  onPress?: (id: string) => void;
}

function LabelledPolygonView({ polygon, hasLabel, onPress }: LabelledPolygonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const pressPolygon = (): void => onPress?.(polygon.id);
  return (
    <>
      <Polygon
        coordinates={polygon.ring.map(toLatLng)}
        strokeColor={colors[polygon.color]}
        strokeWidth={2}
        fillColor={getFillColor(colors[polygon.color])}
        tappable={Boolean(onPress)}
        onPress={pressPolygon}
      />
      {hasLabel && (
        // A marker is a bitmap of its child, so it is mounted again when the child changes.
        <Marker
          key={`${polygon.label} ${isDark}`}
          coordinate={toLatLng(findLabelPosition(polygon.ring))}
          anchor={CENTER}
          tracksViewChanges={false}
          accessibilityLabel={polygon.accessibilityLabel}
          onPress={pressPolygon}
        >
          <Text variant="secondaryStrong" maxScale={1}>
            {polygon.label}
          </Text>
        </Marker>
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
          <Marker
            key={`${index} ${isSelected}`}
            coordinate={coordinate}
            anchor={CENTER}
            zIndex={2}
            draggable
            tracksViewChanges={false}
            accessibilityLabel={drawing.getVertexLabel(index)}
            onPress={() => drawing.onSelectVertex(index)}
            onDragEnd={event => drawing.onMoveVertex(index, toPosition(event.nativeEvent.coordinate))}
          >
            <View collapsable={false} style={styles.target}>
              <View style={[styles.dot, isSelected && styles.selectedDot]} />
            </View>
          </Marker>
        );
      })}
    </>
  );
}

export function PositionMarker({ position }: { position: Position }): ReactElement {
  const styles = useStyles();
  return (
    <Marker
      testID="position-marker"
      coordinate={toLatLng(position)}
      anchor={CENTER}
      zIndex={1}
      tracksViewChanges={false}
    >
      <View collapsable={false} style={styles.halo}>
        <View style={[styles.dot, styles.positionDot]} />
      </View>
    </Marker>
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
