import type { Locale } from '../../i18n';
import { sumBy } from '../../lib/collections';
import type { Position } from '../../lib/geometry';
import type { TextFile } from '../../platform/documents';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { buildFileName } from '../printing/fileName';
import { sortByNumber } from './territoryList';

/** RFC 7946 requires an outer ring to run counterclockwise. */
function orientRing(ring: Position[]): Position[] {
  const doubleArea = sumBy(
    [...ring.keys()].slice(1),
    index => (ring[index - 1][0] - ring[index][0]) * (ring[index - 1][1] + ring[index][1]),
  );
  return doubleArea < 0 ? [...ring].reverse() : ring;
}

/** Holds numbers, names and boundaries, and no person's name. */
export function buildGeoJsonFile(tables: Tables, locale: Locale): TextFile {
  const features = sortByNumber(Object.values(tables.territories), locale).map(({ id, number, name }) => ({
    type: 'Feature',
    properties: { number, name },
    geometry: {
      type: 'Polygon',
      coordinates: tables.territoryGeometries[id].polygon.coordinates.map(orientRing),
    },
  }));
  return {
    fileName: buildFileName([getCongregation(tables).name, locale.t('territories.fileName')], 'geojson'),
    mimeType: 'application/geo+json',
    content: JSON.stringify({ type: 'FeatureCollection', features }),
  };
}
