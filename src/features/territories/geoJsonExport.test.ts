import { getLocale } from '../../i18n';
import { getTestCongregation } from '../../testing/renderScreen';
import { buildRectangle, buildTerritory } from '../../testing/territories';
import { closeRing } from './boundary';
import { buildGeoJsonFile } from './geoJsonExport';

it('exports a clockwise boundary counterclockwise, with its number and name alone', () => {
  const { id, ...territory } = buildTerritory({ assigneeId: 'ana' });
  const ring = closeRing(buildRectangle());
  const polygon = { type: 'Polygon' as const, coordinates: [[...ring].reverse()] };
  const tables = {
    ...getTestCongregation().tables,
    territories: { [id]: { id, ...territory } },
    territoryGeometries: { [id]: { id, polygon } },
  };

  const { features } = JSON.parse(buildGeoJsonFile(tables, getLocale('en')).content);

  expect(features).toEqual([
    {
      type: 'Feature',
      properties: { number: '14', name: 'Mill Lane' },
      geometry: { type: 'Polygon', coordinates: [ring] },
    },
  ]);
});
