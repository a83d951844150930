import { useMemo } from 'react';

import { useLocale } from '../../i18n';
import type { MapPolygon } from '../../platform/maps';
import { useTable } from '../../store/hooks';
import { buildMapPolygons } from './mapPolygons';
import type { TerritoryItem } from './territoryList';

/** `items` must be memoized. */
export function useMapPolygons(items: TerritoryItem[]): MapPolygon[] {
  const { t } = useLocale();
  const geometries = useTable('territoryGeometries');
  return useMemo(() => buildMapPolygons(items, geometries, t), [items, geometries, t]);
}
