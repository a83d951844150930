import { createEmptyTables } from '../../src/sync/tables';
import { resetSchedule } from '../../src/testing/schedule';
import { updatePushState } from '../support/push';
import { test } from '../support/screenshots';

test('home of an elder', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.getText(t('notices.title')).waitFor();
  await capture(phone, 'home-elder');

  await phone.getText(t('notices.title')).scrollIntoViewIfNeeded();
  await phone.page.mouse.move(150, 300);
  await phone.page.mouse.wheel(0, 2000);
  await capture(phone, 'home-elder-scrolled');

  await phone.press(t('home.declined', { count: 1 }));
  await capture(phone, 'declines');

  await phone.press(t('assignments.declines.replace'));
  await capture(phone, 'declines-picker');
});

test('home of a publisher', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.publisher);
  await updatePushState(phone, { permission: 'undetermined', permissionAnswer: 'denied' });
  await phone.page.reload();
  await phone.getText(t('notifications.permission.title')).waitFor();
  await capture(phone, 'home-publisher-permission');

  await phone.press(t('notifications.permission.request'));
  await capture(phone, 'home-publisher-denied');
});

test('home with a long name in an assembly week', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables }) => {
    Object.values(tables.congregations)[0].name = 'Frankfurt am Main Sachsenhausen-Nord English';
    Object.values(tables.meetings)
      .filter(meeting => meeting.weekStart === '2027-01-11')
      .forEach(meeting => (meeting.type = 'assembly'));
  });
  const phone = await openPhone(logins.publisher);
  await phone.getText(t('notices.title')).waitFor();
  await capture(phone, 'home-assembly');
});

test('home of a new congregation', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables, elderId }) => {
    Object.assign(tables, {
      ...createEmptyTables(),
      congregations: tables.congregations,
      people: { [elderId]: { ...tables.people[elderId], groupId: null } },
      profiles: { [elderId]: tables.profiles[elderId] },
    });
  });
  const phone = await openPhone(logins.admin);
  await phone.getText(t('home.new.addPeople')).waitFor();
  await capture(phone, 'home-new');

  await phone.press(t('notifications.title'));
  await capture(phone, 'notifications-empty');
});

test('home without assignments or notices', async ({ seed, openPhone, t, capture }) => {
  const { logins } = await seed(({ tables }) => {
    resetSchedule(tables);
    Object.assign(tables, { notices: {}, noticeReads: {} });
  });
  const phone = await openPhone(logins.admin);
  await phone.getText(t('notices.empty.title')).scrollIntoViewIfNeeded();
  await capture(phone, 'home-empty');

  await phone.press(`${t('common.seeAll')} · ${t('assignments.title')}`);
  await capture(phone, 'assignments-empty');

  await phone.press(t('common.back'));
  await phone.press(`${t('common.seeAll')} · ${t('notices.title')}`);
  await capture(phone, 'notices-empty');
});

test('my assignments', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.press(`${t('common.seeAll')} · ${t('assignments.title')}`);
  await capture(phone, 'assignments');

  await phone.setOffline(true);
  await phone.press(t('assignments.decline.action'));
  await capture(phone, 'assignments-decline');

  await phone.press(t('assignments.decline.submit'));
  await capture(phone, 'assignments-offline');
});

test('notices', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.press(`${t('home.unread', { count: 2 })} · ${t('notices.title')}`);
  await capture(phone, 'notices');

  await phone.press('Travel to the circuit assembly');
  await capture(phone, 'notice');

  await phone.press(t('notices.edit'));
  await capture(phone, 'notice-form');
});

test('notifications', async ({ seed, openPhone, t, capture }) => {
  const phone = await openPhone((await seed()).logins.admin);
  await phone.press(t('notifications.title'));
  await capture(phone, 'notifications');

  await phone.getText(new RegExp(`^${t('notifications.tabs.reminders')}$`)).click();
  await capture(phone, 'notifications-reminders');

  await phone.press(t('notifications.settings.title'));
  await capture(phone, 'notifications-settings');
});
