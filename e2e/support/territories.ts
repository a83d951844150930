import type { DemoCongregation } from '../../src/features/demo/demoCongregation';
import type { Phone } from './Phone';

/** One territory, one that overlaps it, and a point. */
export const SAMPLE_KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Placemark><name>70 Hillside</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>12.6,52.4 12.61,52.4 12.612,52.405 12.6,52.404 12.6,52.4</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>71 Hillside East</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>12.605,52.4 12.62,52.4 12.62,52.405 12.605,52.404 12.605,52.4</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>Car park</name><Point><coordinates>12.6,52.4</coordinates></Point></Placemark>
</Document></kml>`;

export function removeTerritories({ tables }: DemoCongregation): void {
  Object.assign(tables, { territories: {}, territoryGeometries: {}, territoryEvents: {} });
}

/** Each point is an x and a y from the map's top left corner. */
export async function tapMap({ page }: Phone, points: number[][]): Promise<void> {
  for (const [x, y] of points) {
    await page.getByTestId('map').filter({ visible: true }).last().click({ position: { x, y } });
  }
}

export async function chooseMapFile(phone: Phone, buttonLabel: string, content: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(buttonLabel);
  await (
    await fileChooser
  ).setFiles({ name: 'territories.kml', mimeType: 'text/plain', buffer: Buffer.from(content) });
}
