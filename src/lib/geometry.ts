/** Plane geometry on coordinates, which is exact enough at the size of a town. */

/** Longitude and latitude, in GeoJSON's order. */
export type Position = number[];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Size {
  width: number;
  height: number;
}

/** About 100 metres, so that a single position can be shown too. */
const MIN_SPAN_DEGREES = 0.001;

export function getBounds(positions: Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [longitude, latitude] of positions) {
    bounds.west = Math.min(bounds.west, longitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.south = Math.min(bounds.south, latitude);
    bounds.north = Math.max(bounds.north, latitude);
  }
  return bounds;
}

export function mergeBounds(boundsList: Bounds[]): Bounds {
  return getBounds(
    boundsList.flatMap(({ west, south, east, north }) => [
      [west, south],
      [east, north],
    ]),
  );
}

export function getCenter({ west, south, east, north }: Bounds): Position {
  return [(west + east) / 2, (south + north) / 2];
}

/** Multiplies the width and the height of `bounds` by `factor`, around its centre. */
export function scaleBounds(bounds: Bounds, factor: number): Bounds {
  const [longitude, latitude] = getCenter(bounds);
  const halfWidth = (Math.max(bounds.east - bounds.west, MIN_SPAN_DEGREES) * factor) / 2;
  const halfHeight = (Math.max(bounds.north - bounds.south, MIN_SPAN_DEGREES) * factor) / 2;
  return {
    west: longitude - halfWidth,
    south: latitude - halfHeight,
    east: longitude + halfWidth,
    north: latitude + halfHeight,
  };
}

export function areBoundsIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

/** The length of a degree of longitude, relative to one of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

/** A position inside the closed `ring`, also if it is concave: the middle of its widest span at half height. */
export function findLabelPosition(ring: Position[]): Position {
  const center = getCenter(getBounds(ring));
  const latitude = center[1];
  const crossings = ring
    .slice(1)
    .flatMap(([toX, toY], index) => {
      const [fromX, fromY] = ring[index];
      const isCrossing = fromY > latitude !== toY > latitude;
      return isCrossing ? [fromX + ((latitude - fromY) / (toY - fromY)) * (toX - fromX)] : [];
    })
    .sort((first, second) => first - second);
  let widestSpan = [center[0], center[0]];
  for (let index = 0; index < crossings.length; index += 2) {
    if (crossings[index + 1] - crossings[index] > widestSpan[1] - widestSpan[0]) {
      widestSpan = crossings.slice(index, index + 2);
    }
  }
  return [(widestSpan[0] + widestSpan[1]) / 2, latitude];
}

export interface Projection {
  /** Returns x and y in points from the top left corner. */
  toPoint: (position: Position) => number[];
  toPosition: (point: number[]) => Position;
}

/** Fits `bounds` into the middle of a view of `size`, with north at the top. */
export function createProjection(bounds: Bounds, { width, height }: Size): Projection {
  const [longitude, latitude] = getCenter(bounds);
  const longitudeScale = getLongitudeScale(latitude);
  const yScale = Math.min(
    width / ((bounds.east - bounds.west) * longitudeScale),
    height / (bounds.north - bounds.south),
  );
  const xScale = yScale * longitudeScale;
  return {
    toPoint: position => [
      width / 2 + (position[0] - longitude) * xScale,
      height / 2 - (position[1] - latitude) * yScale,
    ],
    toPosition: ([x, y]) => [longitude + (x - width / 2) / xScale, latitude - (y - height / 2) / yScale],
  };
}
