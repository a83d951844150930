import { chooseCsvFile, keepOnlyAdmin, openGroups, openPeople, openPerson } from '../support/people';
import { test } from '../support/screenshots';

const LONG_NAME = { firstName: 'Maria Magdalena', lastName: 'Abendroth-Wolfeschlegelsteine' };
const SPREADSHEET = `Last name;First name;Gender;Group;Pioneer;Birthday
Böhm;Günter;M;East;;4 March
Peña;Lucía;F;Mill Park;Regular;
Okafor;Daniel;M;East;;
Roux;Chloé;blue;East;;`;

test('people', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(
    ({ tables }) => void Object.assign(Object.values(tables.people)[2], LONG_NAME),
  );
  const phone = await openPhone(logins.admin);
  await openPeople(phone, t);
  await capture(phone, 'people-list');

  await phone.press(t('people.add'));
  await phone.press(t('common.save'));
  await capture(phone, 'people-form-error');
  await phone.press(t('common.back'));

  await phone.press(t('common.moreActions'));
  await capture(phone, 'people-menu');
  await phone.press(t('people.bulk.title'));
  await capture(phone, 'people-eligibility');
  await phone.press(t('common.back'));

  await openPerson(phone, LONG_NAME.firstName, t);
  await phone.press(t('people.code.generate'));
  await capture(phone, 'people-code');
  await phone.press(t('common.done'));
  await capture(phone, 'people-detail-long-name');
  await phone.press('Daniel Okafor');
  await capture(phone, 'people-detail');
  await phone.getControl('button', t('people.history.more')).scrollIntoViewIfNeeded();
  await capture(phone, 'people-detail-history');

  await phone.press(t('people.edit'));
  await phone.getControl('checkbox', t('people.eligibility.bible_reading')).scrollIntoViewIfNeeded();
  await capture(phone, 'people-form-eligibility');
});

test('groups', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await openGroups(phone, t);
  await capture(phone, 'groups-list');
  await phone.press('North');
  await capture(phone, 'groups-detail');
  await phone.press(t('groups.edit'));
  await capture(phone, 'groups-form');
  await phone.press(t('common.back'));
  await phone.press(t('groups.move.out'));
  await phone.press('Karim Haddad', 'checkbox');
  await capture(phone, 'groups-move');
});

test('import', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed(keepOnlyAdmin)).logins.admin);
  await openPeople(phone, t);
  await capture(phone, 'people-empty');
  await phone.press(t('common.moreActions'));
  await phone.press(t('people.cards.title'));
  await capture(phone, 'people-cards-empty');
  await phone.press(t('common.back'));

  await phone.press(t('imports.people.title'));
  await chooseCsvFile(phone, '\0', t);
  await capture(phone, 'import-error');
  await chooseCsvFile(phone, SPREADSHEET, t);
  await capture(phone, 'import-columns');
  await phone.press(t('common.continue'));
  await capture(phone, 'import-preview');
  await phone.press(t('imports.people.confirm', { count: 3 }));
  await capture(phone, 'import-finished');

  await phone.press(t('people.cards.title'));
  await capture(phone, 'people-cards-select');
  await phone.press(t('people.cards.generate', { count: 2 }));
  await capture(phone, 'people-cards-issued');
});

test('a deactivated person', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await openPeople(phone, t);
  await openPerson(phone, 'Ana Ribeiro', t);
  await phone.press(t('people.deactivate.action'));
  await capture(phone, 'people-deactivate');
  await phone.press(t('people.deactivate.confirm'));
  await phone.getText(t('people.deactivate.banner')).scrollIntoViewIfNeeded();
  await capture(phone, 'people-deactivated');
});

test('no groups', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed(keepOnlyAdmin)).logins.admin);
  await openGroups(phone, t);
  await capture(phone, 'groups-empty');
});

test('my group', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('groups.mine'));
  await capture(phone, 'groups-mine');
});
