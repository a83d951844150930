import { getLocale } from '../../i18n';
import type { Position } from '../../lib/geometry';
import { getTestCongregation } from '../../testing/renderScreen';
import { buildRectangle, buildTerritory } from '../../testing/territories';
import { closeRing } from './boundary';
import { buildGeoJsonFile } from './geoJsonExport';

const ring = closeRing(buildRectangle());

function exportFeature(storedRing: Position[]) {
  const territory = buildTerritory({ assigneeId: 'ana' });
  const { id } = territory;
  const tables = {
    ...getTestCongregation().tables,
    territories: { [id]: territory },
    territoryGeometries: { [id]: { id, polygon: { type: 'Polygon' as const, coordinates: [storedRing] } } },
  };
  return JSON.parse(buildGeoJsonFile(tables, getLocale('en')).content).features[0];
}

it('exports the number and the name as the only properties', () => {
  expect(exportFeature(ring)).toEqual({
    type: 'Feature',
    properties: { number: '14', name: 'Mill Lane' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  });
});

it('exports a clockwise ring counterclockwise', () => {
  expect(exportFeature([...ring].reverse()).geometry.coordinates).toEqual([ring]);
});
