import type { Translate } from '../../i18n';
import { getBounds, mergeBounds, type Bounds, type Position, scaleBounds } from '../../lib/geometry';
import type { MapPolygon } from '../../platform/maps';
import type { Tables } from '../../sync/tables';
import { STATUS_COLORS } from './status';
import type { TerritoryItem } from './territoryList';

/** Where a congregation without territories starts drawing, until the phone's position is known. */
const EUROPE: Bounds = { west: -10, south: 36, east: 25, north: 58 };

/** A warning sign in text presentation, for users who cannot distinguish red from green. */
const OVERDUE_MARK = '\u26a0\ufe0e';

export function buildMapPolygons(
  items: TerritoryItem[],
  geometries: Tables['territoryGeometries'],
  t: Translate,
): MapPolygon[] {
  return items.flatMap(({ id, number, status }) => {
    const ring = geometries[id]?.polygon.coordinates[0];
    const accessibilityLabel = `${t('territories.numbered', { number })}: ${t(`territories.statuses.${status}`)}`;
    const color = STATUS_COLORS[status];
    const label = status === 'overdue' ? OVERDUE_MARK + number : number;
    return ring ? [{ id, ring, bounds: getBounds(ring), color, label, accessibilityLabel }] : [];
  });
}

/** The area that shows `polygons` with a margin: a wider one for a single polygon, to include its streets. */
export function getViewBounds(polygons: Pick<MapPolygon, 'bounds'>[], position?: Position): Bounds {
  if (polygons.length === 0) {
    return position ? getSurroundings(position) : EUROPE;
  }
  return scaleBounds(
    mergeBounds(polygons.map(polygon => polygon.bounds)),
    polygons.length === 1 ? 1.5 : 1.08,
  );
}

export function getSurroundings(position: Position): Bounds {
  return scaleBounds(getBounds([position]), 8);
}
