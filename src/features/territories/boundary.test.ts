import { buildRectangle, buildTerritory } from '../../testing/territories';
import { closeRing, findBoundaryError, insertVertex } from './boundary';

const territory = buildTerritory({ number: '14' });
const polygon = { type: 'Polygon' as const, coordinates: [closeRing(buildRectangle())] };
const tables = {
  territories: { [territory.id]: territory },
  territoryGeometries: { [territory.id]: { id: territory.id, polygon } },
};
const [first, second, third, fourth] = buildRectangle(5);

it('refuses two vertices as open', () => {
  expect(findBoundaryError([first, second], tables)?.code).toBe('territory_open');
});

it('refuses a boundary that crosses itself', () => {
  expect(findBoundaryError([first, third, second, fourth], tables)?.code).toBe('territory_self_intersecting');
});

it('accepts a repeated vertex', () => {
  expect(findBoundaryError([first, second, second, third, fourth], tables)).toBeUndefined();
});

it.each([1, 0.951])('accepts a neighbour that starts at %s of the width', west => {
  expect(findBoundaryError(buildRectangle(west), tables)).toBeUndefined();
});

it('names the territory that is overlapped by more than 5%', () => {
  expect(findBoundaryError(buildRectangle(0.94), tables)).toEqual({
    code: 'territory_overlap',
    otherNumber: '14',
  });
});

it('measures an overlap against the smaller polygon', () => {
  expect(findBoundaryError(buildRectangle(0.5, 100), tables)?.code).toBe('territory_overlap');
});

it('does not compare an edited territory with itself', () => {
  expect(findBoundaryError(buildRectangle(0.1), tables, territory.id)).toBeUndefined();
});

it('inserts a vertex into the nearest edge', () => {
  const position = [13.055, 51.999];

  expect(insertVertex([first, second, third, fourth], position)).toEqual([
    first,
    position,
    second,
    third,
    fourth,
  ]);
});
