import type { Translate } from '../../src/i18n';
import type { Phone } from '../support/Phone';
import { test } from '../support/screenshots';

const PROGRAMME = `January 11-17
Isaiah 17-20
Song 12 and Prayer | Opening Comments (1 min.)
TREASURES FROM GOD’S WORD
1. Comfort That Lasts (10 min.)
2. Spiritual Gems (10 min.)
3. Bible Reading (4 min.)
APPLY YOURSELF TO THE FIELD MINISTRY
4. Starting a Conversation (3 min.)
5. Talk (5 min.)
LIVING AS CHRISTIANS
Song 90
6. Make Room for Newcomers (15 min.)
7. Congregation Bible Study (30 min.)
Concluding Comments (3 min.) | Song 151 and Prayer`;

async function stepWeeks(phone: Phone, t: Translate, weekCount: number): Promise<void> {
  for (let step = 0; step < weekCount; step += 1) {
    await phone.press(t('common.next.week'));
  }
}

async function chooseAction(phone: Phone, t: Translate, label: string): Promise<void> {
  await phone.press(t('common.moreActions'));
  await phone.press(label);
}

test('reading the schedule', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await phone.openTab(t('common.tabs.Schedules'));
  await capture(phone, 'schedules-midweek');

  await phone.press(t('schedules.kinds.weekend'), 'tab');
  await capture(phone, 'schedules-weekend');

  await stepWeeks(phone, t, 4);
  await capture(phone, 'schedules-unpublished');
});

test('editing a draft', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await stepWeeks(phone, t, 4);
  await phone.getText(`6. ${t('schedules.partTypes.making_disciples')}`).scrollIntoViewIfNeeded();
  await capture(phone, 'schedules-draft');

  await phone.getText(`4. ${t('schedules.partTypes.starting_conversation')}`).click();
  await phone.fill(t('schedules.part.minutes'), '140');
  await phone.press(t('common.done'));
  await capture(phone, 'schedules-part-form-error');

  await phone.fill(t('schedules.part.minutes'), '9');
  await phone.press(t('common.done'));
  await phone.press(t('common.moreActions'));
  await capture(phone, 'schedules-menu');

  await phone.press(t('schedules.order.title'));
  await capture(phone, 'schedules-order');

  await phone.press(t('common.done'));
  await chooseAction(phone, t, t('schedules.settings.title'));
  await phone.press(t('schedules.settings.classrooms'));
  await phone.press(t('schedules.settings.classroomCount', { count: 1 }), 'radio');
  await capture(phone, 'schedules-settings');

  await phone.press(t('common.save'));
  await capture(phone, 'schedules-classroom');
});

test('long names, a double booking and a waiting edit', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables, elderId }) => {
    for (const part of Object.values(tables.parts).filter(({ weekStart }) => weekStart === '2027-01-11')) {
      if (part.type === 'treasures_talk') {
        part.assigneeId = elderId;
      } else if (part.assistantId) {
        tables.people[part.assistantId].lastName = 'Wolfeschlegelsteinhausen-Bergerdorff-Żółć';
      }
    }
  });
  const phone = await openPhone(logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.setOffline(true);
  await phone.getText(`3. ${t('schedules.partTypes.bible_reading')}`).click();
  await phone.fill(t('schedules.part.title'), 'Isaiah 33:1–12');
  await phone.press(t('schedules.part.saveAndNotify'));
  await phone.getText('3. Isaiah 33:1–12').evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture(phone, 'schedules-warnings');

  await phone.press(t('schedules.kinds.weekend'), 'tab');
  await phone.getText(t('schedules.total.within', { total: 105, limit: 105 })).scrollIntoViewIfNeeded();
  await capture(phone, 'schedules-weekend-long-name');
});

test('starting a week', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await stepWeeks(phone, t, 5);
  await capture(phone, 'schedules-unplanned');

  await phone.press(t('schedules.copy.title'));
  await capture(phone, 'schedules-copy');

  await phone.press(t('common.close'));
  await phone.press(t('schedules.paste.title'));
  await capture(phone, 'schedules-paste');

  await phone.fill(t('schedules.paste.field'), PROGRAMME);
  await phone.press(t('schedules.paste.preview'));
  await capture(phone, 'schedules-paste-preview');

  await phone.press('Comfort That Lasts');
  await capture(phone, 'schedules-paste-part');

  await phone.press(t('common.close'));
  await phone.press(t('schedules.paste.apply'));
  await chooseAction(phone, t, t('schedules.settings.title'));
  await phone.press(t('schedules.part.type'));
  await phone.press(t('schedules.meetingTypes.assembly'), 'radio');
  await phone.press(t('common.save'));
  await capture(phone, 'schedules-assembly');
});

test('weekend talks', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(t('schedules.kinds.weekend'), 'tab');
  await stepWeeks(phone, t, 4);
  await capture(phone, 'schedules-weekend-draft');

  await phone.getText('Friends for Every Season').click();
  await phone.fill(t('schedules.part.outlineNumber'), '5');
  await phone.fill(t('schedules.part.visitor'), '');
  await capture(phone, 'schedules-talk-form');

  await phone.press(t('common.done'));
  await chooseAction(phone, t, t('schedules.talks.title'));
  await phone.press(t('schedules.talks.views.history'), 'tab');
  await capture(phone, 'schedules-talk-history');
});

test('a copied circuit visit', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(t('schedules.kinds.weekend'), 'tab');
  await stepWeeks(phone, t, 5);
  await phone.press(t('schedules.copy.title'));
  // At large text, the row lies beyond those that the list has rendered.
  await phone.page.getByRole('dialog').getByRole('button').last().scrollIntoViewIfNeeded();
  await phone.press(/Thomas Whitfield/);
  await capture(phone, 'schedules-circuit-visit');

  await chooseAction(phone, t, t('schedules.settings.title'));
  await capture(phone, 'schedules-circuit-settings');
});

test('an outgoing talk', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.openTab(t('common.tabs.Schedules'));
  await phone.press(t('schedules.kinds.weekend'), 'tab');
  await stepWeeks(phone, t, 1);
  await phone.getControl('button', t('schedules.part.add')).scrollIntoViewIfNeeded();
  await capture(phone, 'schedules-outgoing');

  await phone.press(t('schedules.talks.addOutgoing'));
  await capture(phone, 'schedules-outgoing-form');
});
