import { act, screen } from '@testing-library/react-native';

import { getBounds, type Position } from '../../lib/geometry';
import { createApiError } from '../../testing/fakes/unreliableApi';
import { getTestCongregation, pressButton, renderScreen, typeInto } from '../../testing/renderScreen';
import { buildRectangle, findTerritory, getMapProps } from '../../testing/territories';
import { closeRing } from './boundary';
import { getViewBounds } from './mapPolygons';

const { tables } = getTestCongregation();
const territoryId = findTerritory(tables, '14').id;
const storedVertices = tables.territoryGeometries[territoryId].polygon.coordinates[0].slice(0, -1);

const getDrawing = () => getMapProps().drawing!;

async function submitTerritory(number: string, vertices: Position[]) {
  vertices.forEach(vertex => act(() => getDrawing().onAddVertex(vertex)));
  await typeInto('Number', number);
  await typeInto('Name', 'Hillside');
  await pressButton('Save');
}

it('saves a drawn territory with a closed ring', async () => {
  const { server } = await renderScreen('TerritoryForm', {});

  await submitTerritory('70', buildRectangle());

  const { polygon } = server.tables.territoryGeometries[findTerritory(server.tables, '70').id];
  expect(polygon.coordinates).toEqual([closeRing(buildRectangle())]);
});

it('refuses an overlap by its number and keeps the drawing', async () => {
  await renderScreen('TerritoryForm', {});

  await submitTerritory('70', storedVertices);

  expect(screen.getByText('It overlaps territory 14 by more than 5%.')).toBeOnTheScreen();
  expect(getDrawing().vertices).toEqual(storedVertices);
});

it('refuses a number that is in use', async () => {
  await renderScreen('TerritoryForm', {});

  await submitTerritory(' 14', buildRectangle());

  expect(screen.getByText('There already is a territory 14.')).toBeOnTheScreen();
});

describe('a drawing that the server refused', () => {
  async function reopenRefusedDrawing() {
    const error = createApiError(409, 'territory_number_taken', { otherNumber: '70' });
    const result = await renderScreen(
      'Ministry',
      { tab: 'territories' },
      { wrapApi: api => ({ sendMutation: jest.fn(api.sendMutation).mockRejectedValueOnce(error) }) },
    );
    await pressButton('Add territory');
    await submitTerritory('70', buildRectangle());
    await pressButton('Correct');
    return result;
  }

  it('reopens with the map on its boundary', async () => {
    await reopenRefusedDrawing();

    expect(getMapProps().bounds).toEqual(getViewBounds([{ bounds: getBounds(buildRectangle()) }]));
  });

  it('is saved with its boundary under another number', async () => {
    const { server } = await reopenRefusedDrawing();

    await submitTerritory('71', []);

    const { polygon } = server.tables.territoryGeometries[findTerritory(server.tables, '71').id];
    expect(polygon.coordinates).toEqual([closeRing(buildRectangle())]);
  });

  it('leaves the queue once it is saved again', async () => {
    const { workspace } = await reopenRefusedDrawing();

    await submitTerritory('71', []);

    expect(workspace.store.getState().sync.mutations).toEqual([]);
  });
});

it('undoes the move of a vertex', async () => {
  await renderScreen('TerritoryForm', { territoryId });

  act(() => getDrawing().onMoveVertex(0, [12, 52]));
  await pressButton('Undo');

  expect(getDrawing().vertices).toEqual(storedVertices);
});

it('removes the selected vertex', async () => {
  await renderScreen('TerritoryForm', { territoryId });

  act(() => getDrawing().onSelectVertex(0));
  await pressButton('Remove corner');

  expect(getDrawing().vertices).toEqual(storedVertices.slice(1));
});

it('denies a publisher access', async () => {
  await renderScreen('TerritoryForm', {}, { viewer: 'publisher' });

  expect(screen.getByRole('heading', { name: 'You don’t have access' })).toBeOnTheScreen();
});
