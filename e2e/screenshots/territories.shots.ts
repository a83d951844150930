import type { Translate } from '../../src/i18n';
import type { Phone } from '../support/Phone';
import { test } from '../support/screenshots';
import { chooseMapFile, removeTerritories, SAMPLE_KML, tapMap } from '../support/territories';

const WITH_POSITION = {
  permissions: ['geolocation'],
  geolocation: { longitude: 12.5445, latitude: 52.4158 },
};

async function openTerritories(phone: Phone, t: Translate, isElder = true): Promise<Phone> {
  await phone.openTab(t('common.tabs.Ministry'));
  await phone.press(t(isElder ? 'territories.title' : 'territories.ownTitle'), 'tab');
  return phone;
}

test('territories for an elder', async ({ seed, openPhone, t, capture }) => {
  const phone = await openTerritories(await openPhone((await seed()).logins.admin, WITH_POSITION), t);
  const overdueLabel = t('territories.numbered', { number: '14' });
  await capture(phone, 'territories-overview');

  await phone.press(t('common.moreActions'));
  await phone.press(t('territories.record.title'));
  await capture(phone, 'territories-record');
  await phone.press(t('common.close'));

  await phone.press(t('territories.map.open'));
  await phone.press(overdueLabel, 'img');
  await capture(phone, 'territories-map');

  await phone.press('14');
  await capture(phone, 'territories-detail');

  await phone.press(t('common.moreActions'));
  await phone.press(t('territories.reassign'));
  await capture(phone, 'territories-assign');
  await phone.press(t('common.back'));

  await phone.press(t('common.moreActions'));
  await phone.press(t('territories.edit'));
  await tapMap(phone, [[12, 120]]);
  await capture(phone, 'territories-drawing');
  await phone.press(t('common.undo'));
  await tapMap(phone, [
    [2, 100],
    [2, 180],
  ]);
  await phone.press(t('common.save'));
  await capture(phone, 'territories-drawing-refused');
});

test('territories for a publisher', async ({ seed, openPhone, t, capture }) => {
  const phone = await openTerritories(await openPhone((await seed()).logins.publisher), t, false);
  await capture(phone, 'territories-mine');

  await phone.press(t('territories.actions.returned'));
  await capture(phone, 'territories-return');

  await phone.press(t('territories.confirmReturn'));
  await capture(phone, 'territories-mine-empty');
});

test('territories without a map', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.page.evaluate(() => localStorage.setItem('dev/map', 'failing'));
  await openTerritories(phone, t);
  await capture(phone, 'territories-map-failed');

  await phone.press('11');
  await capture(phone, 'territories-detail-outline');
});

test('territory import', async ({ seed, openPhone, t, capture }) => {
  const phone = await openTerritories(await openPhone((await seed(removeTerritories)).logins.admin), t);
  await capture(phone, 'territories-empty');

  await phone.press(t('territories.import.title'));
  await capture(phone, 'territories-import');

  await chooseMapFile(phone, t('territories.import.choose'), SAMPLE_KML);
  await phone.getText('Hillside').waitFor();
  await capture(phone, 'territories-import-preview');
});
