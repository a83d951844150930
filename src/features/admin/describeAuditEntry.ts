import type { Person, Role, Schemas } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import type { Table } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { describeRights } from './describeRights';

export type AuditEntry = Schemas['AuditEntryRecord'];

function describeDetail({ action, detail }: AuditEntry, { t, formatMonth }: Locale): string {
  switch (action) {
    case 'role_changed':
      return t(`admin.roles.${detail as Role}.name`);
    case 'rights_changed':
      return describeRights(detail.split(','), t);
    case 'month_locked':
    case 'month_unlocked':
      return formatMonth(detail);
    default:
      return detail.toUpperCase();
  }
}

export function describeAuditEntry(
  entry: AuditEntry,
  people: Table<Person>,
  locale: Locale,
): { action: string; subject: string; origin: string } {
  const { t, formatTimestamp } = locale;
  const author = getPersonName(people, entry.authorId, locale) || t('admin.audit.operator');
  const personName = entry.personId !== entry.authorId && getPersonName(people, entry.personId, locale);
  return {
    action: t(`admin.audit.actions.${entry.action}`),
    subject: joinDetails([personName, describeDetail(entry, locale)]),
    origin: t('admin.audit.origin', { time: formatTimestamp(entry.createdAt), author }),
  };
}
