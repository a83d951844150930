import { useMemo } from 'react';

import { useLocale } from '../../i18n';
import type { MapPolygon } from '../../platform/maps';
import { useAppSelector } from '../../store/hooks';
import { POLYGON_STYLES } from './mapPolygons';
import { selectMapPolygons } from './selectors';
import type { Territory } from './types';

/** The polygons of `territories`, or of every territory. */
export function useMapPolygons(territories?: Territory[]): MapPolygon[] {
  const locale = useLocale();
  const polygons = useAppSelector(state => selectMapPolygons(state, locale));
  const ids = new Set(territories?.map(territory => territory.id));
  return territories ? polygons.filter(polygon => ids.has(polygon.id)) : polygons;
}

/** Every polygon but that of `territoryId`, in grey. */
export function useNeighbourPolygons(territoryId: string | undefined): MapPolygon[] {
  const polygons = useMapPolygons();
  return useMemo(
    () =>
      polygons
        .filter(({ id }) => id !== territoryId)
        .map(polygon => ({ ...polygon, style: POLYGON_STYLES.neighbour })),
    [polygons, territoryId],
  );
}
