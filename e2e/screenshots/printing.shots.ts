import { test } from '../support/screenshots';

test('printing', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(t('common.print'));
  await capture(phone, 'printing-week');

  await phone.press(t('printing.periods.range'), 'tab');
  await phone.press(t('printing.contents.slips'), 'radio');
  await capture(phone, 'printing-range');

  await phone.pickDateTime(t('printing.fromDate'), '2027-12-01');
  await capture(phone, 'printing-empty');
});

test('printing a slip', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(new RegExp(t('schedules.partTypes.bible_reading')));
  await phone.press(t('schedules.part.slip'));
  await capture(phone, 'printing-slip');
});
