import type { Locale } from '../../i18n';
import { type Assignment, getAssignmentTitle } from './assignment';
import { type Candidate, countWeeksApart } from './ranking';
import type { Conflict } from './rules';

export function describeConflict(conflict: Conflict, { t, formatDateRange }: Locale): string {
  return conflict.type === 'away'
    ? formatDateRange(conflict.absence.startDate, conflict.absence.endDate)
    : t('planning.picker.busyWith', { title: getAssignmentTitle(conflict.assignment, t) });
}

/** Returns "Last used 17 Sep · 21 weeks before", or its form for a later use or none. */
export function describeLastUse(
  assignment: Assignment,
  { lastUse }: Candidate,
  { t, formatDate }: Locale,
): string {
  if (!lastUse) {
    return t(`planning.lastUse.never.${assignment.source.kind}`);
  }
  const values = {
    date: formatDate(lastUse.dates[0], 'dayMonthShort'),
    count: countWeeksApart(assignment, lastUse),
  };
  if (values.count === 0) {
    return t('planning.lastUse.sameWeek', values);
  }
  return t(
    lastUse.weekIndex < assignment.weekIndex ? 'planning.lastUse.before' : 'planning.lastUse.after',
    values,
  );
}

/** Returns what speaks against a free candidate and is not evident from the last use, if anything. */
export function describeWarning(
  assignment: Assignment,
  candidate: Candidate,
  { t, formatDate }: Locale,
): string | undefined {
  const { closest, lastUse, hasRecentPartner } = candidate;
  if (hasRecentPartner) {
    return t('planning.picker.recentPartner');
  }
  if (closest && closest !== lastUse && countWeeksApart(assignment, closest) <= 1) {
    return `${formatDate(closest.dates[0], 'dayMonthShort')}: ${getAssignmentTitle(closest, t)}`;
  }
  return undefined;
}
