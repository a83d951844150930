import { ENUM_VALUES } from '../../api/metadata';
import { getLocale } from '../../i18n';
import { createEmptyTables } from '../../sync/tables';
import { buildNotification, buildReminder } from '../../testing/notifications';
import { describeNotification, describeReminder } from './messages';

it.each(ENUM_VALUES.NotificationType)('describes %s without any synced table', type => {
  const { title, body } = describeNotification(
    buildNotification({ type }),
    getLocale('de'),
    createEmptyTables(),
  );

  expect(body).not.toBe('');
  expect(`${title} ${body}`).not.toMatch(/undefined|Invalid|{{|notifications\./);
});

it("gives a reminder's event in the congregation's wall-clock time", () => {
  expect(describeReminder(buildReminder(), getLocale('en'))).toEqual({
    category: 'parts',
    title: 'Reminder: Bible Reading',
    body: 'Thursday 14 January · 19:00',
  });
});

it('reminds a chairman of the role, not of the opening comments', () => {
  expect(describeReminder(buildReminder({ subject: 'opening_comments' }), getLocale('en')).title).toBe(
    'Reminder: Chairman',
  );
});
