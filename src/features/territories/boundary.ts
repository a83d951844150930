/** Predicts the server's validation of a drawn boundary, so that the form can refuse it offline too. */
import { area } from '@turf/area';
import { featureCollection, polygon } from '@turf/helpers';
import { intersect } from '@turf/intersect';
import { kinks } from '@turf/kinks';

import { areBoundsIntersecting, getBounds, getLongitudeScale, type Position } from '../../lib/geometry';
import type { Tables } from '../../sync/tables';

const MAX_VERTEX_COUNT = 1000;
const MAX_OVERLAP_RATIO = 0.05;
const RATIO_TOLERANCE = 1e-9;
const MIN_AREA_SQUARE_METERS = 1;

interface BoundaryError {
  code:
    'territory_open' | 'territory_self_intersecting' | 'territory_too_many_vertices' | 'territory_overlap';
  otherNumber?: string;
}

export function closeRing(vertices: Position[]): Position[] {
  return [...vertices, vertices[0]];
}

function isOverlapping(firstRing: Position[], secondRing: Position[]): boolean {
  const polygons = [polygon([firstRing]), polygon([secondRing])];
  const intersection = intersect(featureCollection(polygons));
  const smallerArea = Math.min(...polygons.map(area));
  return intersection !== null && area(intersection) / smallerArea > MAX_OVERLAP_RATIO + RATIO_TOLERANCE;
}

/** `territoryId` is the territory being edited, which cannot overlap itself. */
export function findBoundaryError(
  vertices: Position[],
  tables: Pick<Tables, 'territories' | 'territoryGeometries'>,
  territoryId?: string,
): BoundaryError | undefined {
  // Turf reports a repeated position as a crossing; the server accepts it.
  const distinctVertices = vertices.filter(
    (vertex, index) => String(vertex) !== String(vertices.at(index - 1)),
  );
  if (distinctVertices.length < 3) {
    return { code: 'territory_open' };
  }
  if (vertices.length > MAX_VERTEX_COUNT) {
    return { code: 'territory_too_many_vertices' };
  }
  const ring = closeRing(distinctVertices);
  if (kinks(polygon([ring])).features.length > 0 || area(polygon([ring])) < MIN_AREA_SQUARE_METERS) {
    return { code: 'territory_self_intersecting' };
  }
  const bounds = getBounds(ring);
  const overlapped = Object.values(tables.territoryGeometries).find(({ id, polygon: { coordinates } }) => {
    const isNearby = id !== territoryId && areBoundsIntersecting(bounds, getBounds(coordinates[0]));
    return isNearby && isOverlapping(ring, coordinates[0]);
  });
  return overlapped && { code: 'territory_overlap', otherNumber: tables.territories[overlapped.id]?.number };
}

function getDistance(from: Position, to: Position): number {
  return Math.hypot((to[0] - from[0]) * getLongitudeScale(from[1]), to[1] - from[1]);
}

/** Inserts `position` into the edge that it lengthens least. */
export function insertVertex(vertices: Position[], position: Position): Position[] {
  const addedLengths = vertices.map((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    return getDistance(from, position) + getDistance(position, to) - getDistance(from, to);
  });
  const index = addedLengths.indexOf(Math.min(...addedLengths)) + 1;
  return [...vertices.slice(0, index), position, ...vertices.slice(index)];
}
