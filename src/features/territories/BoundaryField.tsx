import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError, type FieldProps } from '../../components/form/FieldFrame';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { getBounds, type Position } from '../../lib/geometry';
import { insertVertex } from './boundary';
import { getViewBounds } from './mapPolygons';
import { TerritoryMap } from './TerritoryMap';
import { useMapPolygons, useNeighbourPolygons } from './useMapPolygons';

const MAP_HEIGHT_RATIO = 0.42;
/** About 10 centimetres. */
const COORDINATE_DECIMALS = 6;

interface BoundaryFieldProps extends Omit<FieldProps<Position[]>, 'label'> {
  /** The territory being edited. */
  territoryId?: string;
}

function roundPosition(position: Position): Position {
  return position.map(value => Number(value.toFixed(COORDINATE_DECIMALS)));
}

export function BoundaryField({
  value: vertices,
  onChange,
  error,
  territoryId,
}: BoundaryFieldProps): ReactElement {
  const { t } = useLocale();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [undoStack, setUndoStack] = useState<Position[][]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const allPolygons = useMapPolygons();
  // Fixed when the form opens, so that a sync cannot move the map during a gesture.
  const [focus] = useState(allPolygons);
  const [focusBounds] = useState(() =>
    vertices.length > 0 ? getViewBounds([{ bounds: getBounds(vertices) }]) : undefined,
  );
  const neighbours = useNeighbourPolygons(territoryId);

  function changeVertices(nextVertices: Position[], nextUndoStack = [...undoStack, vertices]): void {
    setUndoStack(nextUndoStack);
    setSelectedIndex(undefined);
    onChange(nextVertices);
  }

  function addVertex(position: Position): void {
    const vertex = roundPosition(position);
    // A boundary that the form opened with gets `vertex` in its nearest edge; a new one gets it appended.
    const isRefining = [...undoStack, vertices].every(({ length }) => length > 0);
    changeVertices(isRefining ? insertVertex(vertices, vertex) : [...vertices, vertex]);
  }

  return (
    <Stack gap="xs">
      <TerritoryMap
        polygons={neighbours}
        focus={focus}
        focusBounds={focusBounds}
        height={mapHeight}
        fallback="notice"
        drawing={{
          vertices,
          selectedIndex,
          color: error ? 'primaryText' : 'warning',
          getVertexLabel: index => t('territories.drawing.corner', { number: index + 1 }),
          onAddVertex: addVertex,
          onMoveVertex: (movedIndex, position) =>
            changeVertices(
              vertices.map((vertex, index) => (index === movedIndex ? roundPosition(position) : vertex)),
            ),
          onSelectVertex: index => setSelectedIndex(index === selectedIndex ? undefined : index),
        }}
      />
      <Row wrap gap="none" justify="space-between">
        <Button
          isCompact
          variant="text"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          isDisabled={undoStack.length === 0}
          onPress={() => changeVertices(undoStack[undoStack.length - 1], undoStack.slice(0, -1))}
        />
        {selectedIndex === undefined ? (
          <Button
            isCompact
            variant="text"
            label={t('territories.drawing.restart')}
            isDisabled={vertices.length === 0}
            onPress={() => changeVertices([])}
          />
        ) : (
          <Button
            isCompact
            variant="danger"
            label={t('territories.drawing.removeCorner')}
            onPress={() => changeVertices(vertices.filter((_, index) => index !== selectedIndex))}
          />
        )}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="secondary" color="textMuted">
          {t(vertices.length < 3 ? 'territories.drawing.startHint' : 'territories.drawing.editHint')}
        </Text>
      )}
    </Stack>
  );
}
