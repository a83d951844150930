import type { Phone } from '../support/Phone';
import { test } from '../support/screenshots';

const DECEMBER = /De[cz]ember/;

function scrollTo(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test('my report', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.openTab(t('common.tabs.Reports'));
  await phone.fill(t('reports.figures.hours'), '54');
  await phone.fill(t('reports.figures.studies'), '120');
  await capture(phone, 'reports-mine-error');
  await phone.fill(t('reports.figures.studies'), '2');
  await capture(phone, 'reports-mine');

  await phone.getControl('button', DECEMBER).scrollIntoViewIfNeeded();
  await phone.setOffline(true);
  await phone.press(DECEMBER);
  await capture(phone, 'reports-mine-waiting');

  await phone.getText(t('reports.mine.saved')).waitFor({ state: 'hidden' });
  await phone.press(t('reports.mine.card'));
  await capture(phone, 'reports-card');
  await phone.press(t('common.previous.year'));
  await phone.press(t('common.previous.year'));
  await capture(phone, 'reports-card-offline');
});

test('a report that meets a lock', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed();
  const phone = await openPhone(logins.publisher);
  await phone.openTab(t('common.tabs.Reports'));
  await phone.setOffline(true);
  await phone.fill(t('reports.figures.hours'), '54');
  await phone.press(DECEMBER);

  const elder = await openPhone(logins.elder);
  await elder.openTab(t('common.tabs.Reports'));
  await elder.page.getByRole('button', { name: DECEMBER }).last().click();
  await elder.press(t('reports.lock.confirm'));
  await elder.getText(t('reports.lock.unlock')).waitFor();

  await phone.setOffline(false);
  await phone.getText(t('reports.errors.month_locked')).waitFor();
  await capture(phone, 'reports-mine-refused');
});

test('congregation reports', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Reports'));
  await capture(phone, 'reports-congregation');
  await scrollTo(phone, t('reports.byGroup'));
  await capture(phone, 'reports-groups');
  await scrollTo(phone, t('reports.trend.title'));
  await capture(phone, 'reports-trend');

  await phone.press(t('reports.export.title'));
  await capture(phone, 'reports-export');
  await phone.press(t('reports.export.cards'));
  await capture(phone, 'reports-export-cards');
  await phone.press(t('common.close'));
  await phone.press(t('reports.export.title'));
  await phone.press(t('reports.export.csv'));
  await capture(phone, 'reports-export-csv');
  await phone.press(t('common.close'));

  await phone.press(t('reports.tabs.mine'), 'tab');
  await capture(phone, 'reports-mine-elder');
  await phone.press(t('reports.tabs.congregation'), 'tab');

  await phone.page.getByRole('button', { name: DECEMBER }).last().click();
  await capture(phone, 'reports-lock');
  await phone.press(t('reports.lock.confirm'));
  await phone.getText(t('reports.lock.unlock')).waitFor();
  await capture(phone, 'reports-locked');
});

test('report details', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Reports'));
  await phone.press(t('reports.everyone'));
  await phone.fill(t('common.search'), 'be');
  await capture(phone, 'reports-people');
  await phone.press(t('reports.entry.enterMissing'));
  await capture(phone, 'reports-entry');
  await phone.press(t('common.back'));
  await phone.press(t('common.back'));

  await phone.press(t('reports.activity.title'));
  await phone.press(t('reports.activity.irregular'), 'radio');
  await capture(phone, 'reports-activity');
  await phone.press(t('common.back'));

  await phone.press(t('reports.attendance.title'));
  await phone.press(t('common.next.month'));
  await capture(phone, 'reports-attendance');
  await phone.press(new RegExp(t('reports.state.missing')));
  await phone.fill(t('reports.attendance.inPerson'), '104');
  await capture(phone, 'reports-attendance-form');
  await phone.press(t('common.save'));
  await phone.press(t('common.back'));

  await phone.press(t('reports.pioneers.title'));
  await capture(phone, 'reports-pioneers');
  await phone.press('Ana Ribeiro');
  await phone.press(t('reports.enrolments.title'));
  await capture(phone, 'reports-enrolments');
  await phone.press(t('reports.category.regular'));
  await capture(phone, 'reports-enrolment-form');
});
