import type { Phone } from '../support/Phone';
import { openPlanner, openWeek } from '../support/planning';
import { test } from '../support/screenshots';

function closeSheet({ page }: Phone, label: string): Promise<void> {
  return page.getByRole('dialog').last().getByRole('button', { name: label, exact: true }).click();
}

test('planner', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await openPlanner(phone, t);
  await capture(phone, 'planner');
  await phone.press(t('planning.planner.plan'));
  await capture(phone, 'planner-range');
  await phone.press(t('planning.planner.createAndAssign'));
  await capture(phone, 'planner-review');
  await closeSheet(phone, t('common.close'));
  await capture(phone, 'planner-drafts');
  await phone.press(t('planning.publish.button', { count: 18 }));
  await capture(phone, 'planner-publish');
  await closeSheet(phone, t('common.close'));

  await phone.press(t('planning.workload.title'));
  await capture(phone, 'workload');
  await phone.press(/Martin Fischer/);
  await capture(phone, 'workload-person');
  await closeSheet(phone, t('common.close'));
  await phone.press(t('common.back'));

  await phone.press(t('absences.title'));
  await capture(phone, 'absences-everyone');
  await phone.press(t('absences.scopes.mine'), 'tab');
  await capture(phone, 'absences-mine');
  await phone.press(t('absences.add'));
  await phone.pickDateTime(t('absences.startDate'), '2027-01-13');
  await phone.pickDateTime(t('absences.endDate'), '2027-01-18');
  await capture(phone, 'absence-form');
});

test('planning while nobody is eligible', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables }) =>
    Object.values(tables.profiles).forEach(profile => (profile.eligibility = [])),
  );
  const phone = await openPhone(logins.admin);
  await openWeek(phone, t('schedules.kinds.midweek'), 5, t);
  await phone.press(t('schedules.unplanned.useTemplate'));
  await phone.press(t('schedules.assignSomeone'));
  await capture(phone, 'picker-empty');
  await closeSheet(phone, t('common.close'));

  await phone.press(t('planning.auto.title'));
  await capture(phone, 'planner-nobody-eligible');
  await closeSheet(phone, t('common.close'));

  await phone.press(t('schedules.publish.action'));
  await capture(phone, 'schedules-publish-warning');
});

test('duties', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed();
  const phone = await openPhone(logins.admin);
  await openWeek(phone, t('duties.title'), 0, t);
  await capture(phone, 'duties-elder');
  await phone.press(t('common.print'));
  await capture(phone, 'duties-print');
  await closeSheet(phone, t('common.close'));
  await phone.press(t('planning.auto.title'));
  await capture(phone, 'duties-plan');
  await closeSheet(phone, t('common.close'));
  await capture(phone, 'duties-end');
  await phone.press(`${t('people.eligibility.cleaning')}:`);
  await capture(phone, 'duties-group-picker');
  await closeSheet(phone, t('common.close'));

  await openWeek(phone, t('duties.title'), 4, t);
  await capture(phone, 'duties-empty');
  await phone.press(t('duties.start'));
  await capture(phone, 'duties-open');
  await phone.press(`${t('people.eligibility.microphone')}:`);
  await capture(phone, 'picker');
  await phone.page.getByRole('dialog').getByRole('searchbox').hover();
  await phone.page.mouse.wheel(0, 4000);
  await capture(phone, 'picker-end');
  await closeSheet(phone, t('common.close'));
  await phone.press(t('duties.add'));
  await capture(phone, 'duty-form');

  const publisher = await openPhone(logins.publisher);
  await openWeek(publisher, t('duties.title'), 0, t);
  await capture(publisher, 'duties-publisher');
});

test('duties with long names', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables }) => {
    const sound = Object.values(tables.duties).filter(({ type }) => type === 'sound');
    const longName = { firstName: 'Maximilian-Alexander', lastName: 'Wolfeschlegelsteinhausen' };
    sound.forEach(({ personId }) => Object.assign(tables.people[personId!], longName));
  });
  const phone = await openPhone(logins.admin);
  await openWeek(phone, t('duties.title'), 0, t);
  await phone.getText('Maximilian').scrollIntoViewIfNeeded();
  await capture(phone, 'duties-long-name');
  await phone.press(`${t('people.eligibility.sound')}:`);
  await phone.page.getByRole('searchbox').fill('Max');
  await capture(phone, 'picker-long-name');
});

test('no away dates', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed(({ tables }) => (tables.absences = {}))).logins.publisher);
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('absences.title'));
  await capture(phone, 'absences-empty');
});
