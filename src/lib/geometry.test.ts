import { createProjection, findLabelPosition } from './geometry';

it('places the label of a U-shaped ring inside its wider arm', () => {
  const ring = [
    [0, 0],
    [7, 0],
    [7, 4],
    [5, 4],
    [5, 1],
    [1, 1],
    [1, 4],
    [0, 4],
    [0, 0],
  ];

  expect(findLabelPosition(ring)).toEqual([6, 2]);
});

it('draws a degree of longitude at 60° north half as long as one of latitude', () => {
  const { toPoint } = createProjection(
    { west: 9, south: 59, east: 11, north: 61 },
    { width: 200, height: 200 },
  );

  expect(toPoint([11, 61]).map(Math.round)).toEqual([150, 0]);
});
