import { expect, test } from './support/fixtures';
import { readExportedPdf, readNextExport } from './support/pdf';
import type { Phone } from './support/Phone';
import { chooseMapFile, removeTerritories, SAMPLE_KML, tapMap } from './support/territories';

async function openTerritories(phone: Phone, tabLabel = 'Territories'): Promise<Phone> {
  await phone.openTab('Ministry');
  await phone.press(tabLabel, 'tab');
  return phone;
}

async function chooseMenuAction(phone: Phone, label: string): Promise<void> {
  await phone.press('More actions');
  await phone.press(label);
}

test('acceptance check 9: a territory due yesterday is overdue on the map and in the Home count', async ({
  seed,
  openPhone,
}) => {
  const { logins } = await seed();
  const elder = await openTerritories(await openPhone(logins.elder));
  await elder.press('Available', 'radio');
  await elder.press(/, Available$/);
  await elder.press('Assign');
  await elder.press('Publisher');
  await elder.fill('Search', 'Ana Ribeiro');
  await elder.press('Ana Ribeiro', 'radio');
  await elder.pickDateTime('Due on', '2027-01-10');
  await elder.press('Assign');
  await elder.synchronize();

  const admin = await openPhone(logins.admin);
  await admin.press(/^3\s*territories overdue/);

  await expect(admin.page.getByRole('img', { name: /^Territory \d+: Overdue$/ })).toHaveCount(3);
});

test('a crossed drawing is refused, and saved after a vertex is dragged', async ({ seed, openPhone }) => {
  const { logins } = await seed(removeTerritories);
  const elder = await openTerritories(await openPhone(logins.elder));
  await elder.press('Add territory');
  await tapMap(elder, [
    [100, 100],
    [200, 100],
    [200, 200],
    [260, 150],
  ]);
  await elder.fill('Number', '10A');
  await elder.fill('Name', 'Canal Side');
  await elder.press('Save');
  await expect(elder.getText('The boundary crosses itself.')).toBeVisible();

  await elder
    .getControl('img', 'Corner 4')
    .dragTo(elder.page.getByTestId('map'), { targetPosition: { x: 100, y: 200 } });
  await elder.press('Save');
  await elder.synchronize();

  const admin = await openTerritories(await openPhone(logins.admin));
  await expect(admin.getControl('img', 'Territory 10A: Available')).toBeVisible();
});

test('a publisher returns a territory offline, and the elders see it later', async ({ seed, openPhone }) => {
  const { logins } = await seed();
  const publisher = await openTerritories(await openPhone(logins.publisher), 'My territories');
  await publisher.synchronize();
  await publisher.setOffline(true);
  await publisher.page.reload();
  await openTerritories(publisher, 'My territories');
  await expect(publisher.getControl('img', 'Territory 44')).toBeVisible();
  await publisher.press('Return');
  await publisher.press('Return territory');
  await publisher.setOffline(false);
  await publisher.synchronize();

  const elder = await openTerritories(await openPhone(logins.elder));
  await elder.press('Territory 44: Available', 'img');

  await expect(elder.getText('Returned by Ana Ribeiro')).toBeVisible();
});

test('an import creates what its preview accepts', async ({ seed, openPhone }) => {
  const elder = await openTerritories(await openPhone((await seed(removeTerritories)).logins.elder));
  await elder.press('Import territories');
  await chooseMapFile(elder, 'Choose a file', SAMPLE_KML);
  await expect(elder.getText('It overlaps territory 70 by more than 5%.')).toBeVisible();

  await elder.press('Import 1 territory');

  await expect(elder.getControl('button', '70, Hillside')).toBeVisible();
});

test('exported boundaries can be imported into another congregation', async ({ seed, openPhone }) => {
  const exporter = await openTerritories(await openPhone((await seed()).logins.elder));
  await chooseMenuAction(exporter, 'Export boundaries');
  const { content } = await readNextExport(exporter);

  const importer = await openTerritories(await openPhone((await seed(removeTerritories)).logins.elder));
  await importer.press('Import territories');
  await chooseMapFile(importer, 'Choose a file', content);
  await importer.press('Import 48 territories');

  await expect(importer.getControl('radio', 'Available 48')).toBeVisible();
});

test('the assignment record prints who holds a territory', async ({ seed, openPhone }) => {
  const elder = await openTerritories(await openPhone((await seed()).logins.elder));
  await chooseMenuAction(elder, 'Territory assignment record');
  await elder.press('Print');

  const pdf = await readExportedPdf(elder);

  expect(pdf.text).toMatch(/44 Canal Side .*Ana Ribeiro .*45 Ferry Point/);
  expect(pdf.overflowingTexts).toEqual([]);
});
