import { test } from '../support/screenshots';

const SATURDAY = /^\S+ 16\b/;

test('shifts', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Ministry'));
  await phone.press(/^\S+ 14\b/, 'radio');
  await capture(phone, 'shifts-empty-day');

  await phone.press(SATURDAY, 'radio');
  await capture(phone, 'shifts-day');

  await phone.press(t('shifts.calendar'));
  await capture(phone, 'shifts-calendar');
  await phone.press(t('common.close'));

  await phone.press(t('shifts.printMonth'));
  await capture(phone, 'shifts-export');
  await phone.press(t('common.close'));

  await phone.press('10:00–12:00');
  await capture(phone, 'shifts-detail');

  await phone.press(t('shifts.cancellation.open'));
  await capture(phone, 'shifts-cancel');
  await phone.press(t('shifts.cancellation.keep'));

  await phone.press(t('shifts.edit'));
  await phone.fill(t('shifts.fields.capacity'), '1');
  await phone.press(t('common.save'));
  await capture(phone, 'shifts-form-error');
});

test('shifts of a publisher', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.openTab(t('common.tabs.Ministry'));
  await phone.press(SATURDAY, 'radio');
  await phone.setTime('2027-01-16T05:30:00Z');
  await phone.setOffline(true);
  await phone.press(`${t('shifts.signUp')}: 12:00`);
  await capture(phone, 'shifts-offline');

  await phone.press('07:30–09:30');
  await capture(phone, 'shifts-withdrawal-closed');
});

test('shifts during an absence', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables, publisherId }) => {
    const absence = Object.values(tables.absences).find(({ personId }) => personId === publisherId)!;
    Object.assign(absence, { startDate: '2027-01-15', endDate: '2027-01-17' });
  });
  const phone = await openPhone(logins.admin);
  await phone.openTab(t('common.tabs.Ministry'));
  await phone.press(t('shifts.add'));
  await capture(phone, 'shifts-form');
  await phone.press(t('common.back'));

  await phone.press(SATURDAY, 'radio');
  await phone.press('12:00–14:00');
  await phone.press(t('shifts.addPerson'));
  await phone.fill(t('common.search'), 'Ribeiro');
  await capture(phone, 'shifts-picker');

  await phone.press('Ana Ribeiro', 'radio');
  await capture(phone, 'shifts-absence');
});
