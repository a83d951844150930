import type { Translate } from '../../i18n';
import { type Bounds, getBounds, mergeBounds, type Position, scaleBounds } from '../../lib/geometry';
import type { MapPolygon, PolygonStyle } from '../../platform/maps';
import type { Tables } from '../../sync/tables';
import { STATUS_COLORS } from './status';
import type { TerritoryItem } from './territoryList';
import type { TerritoryStatus } from './types';

/** Where a congregation without territories starts drawing, until the phone's position is known. */
const EUROPE: Bounds = { west: -10, south: 36, east: 25, north: 58 };

/** A warning sign in text presentation, for users who cannot distinguish red from green. */
const OVERDUE_MARK = '\u26a0\ufe0e';

/** The statuses differ in fill and stroke width too, so that they can be distinguished without colour. */
export const POLYGON_STYLES: Record<TerritoryStatus | 'neighbour' | 'selected', PolygonStyle> = {
  available: { color: STATUS_COLORS.available, fillOpacity: 0, strokeWidth: 1.5 },
  assigned: { color: STATUS_COLORS.assigned, fillOpacity: 0.3, strokeWidth: 1.5 },
  overdue: { color: STATUS_COLORS.overdue, fillOpacity: 0.3, strokeWidth: 3 },
  neighbour: { color: 'textMuted', fillOpacity: 0.12, strokeWidth: 1 },
  selected: { color: 'text', fillOpacity: 0.3, strokeWidth: 4 },
};

export function buildMapPolygons(
  items: TerritoryItem[],
  geometries: Tables['territoryGeometries'],
  t: Translate,
): MapPolygon[] {
  return items.flatMap(({ id, number, status }) => {
    const ring = geometries[id]?.polygon.coordinates[0];
    const accessibilityLabel = `${t('territories.numbered', { number })}: ${t(`territories.statuses.${status}`)}`;
    const style = POLYGON_STYLES[status];
    const label = status === 'overdue' ? OVERDUE_MARK + number : number;
    return ring ? [{ id, ring, bounds: getBounds(ring), style, label, accessibilityLabel }] : [];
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
