import type { Eligibility, MeetingKind } from '../../api/types';
import type { ListSection } from '../../components/VirtualList';
import type { Locale } from '../../i18n';
import { groupBy, sortBy } from '../../lib/collections';
import { addDays } from '../../lib/dates';
import { findRecord, type Tables } from '../../sync/tables';
import { describeGroupWait, type GroupDecision } from '../duties/cleaningRotation';
import { getDutyName } from '../duties/dutyTypes';
import { getPersonName } from '../people/selectors';
import { formatWeek } from '../schedules/weekTexts';
import { type Assignment, getAssignmentTitle } from './assignment';
import type { Decision } from './autoAssign';
import { describeLastUse } from './candidateTexts';
import type { Proposal } from './proposal';

export interface ProposalRow {
  key: string;
  /** Rows are ordered and grouped by it. */
  sectionKey: string;
  sectionLabel: string;
  title: string;
  /** Absent if the assignment stays open. */
  assigneeName?: string;
  /** The assignee's last use, or why the assignment stays open. */
  details: string;
  /** Why the assignee was preferred to someone who has waited longer. */
  reason?: string;
  /** The schedule that holds the assignment. */
  schedule?: { weekStart: string; tab: MeetingKind | 'duties' };
}

function getDutySection(weekStart: string, locale: Locale): Pick<ProposalRow, 'sectionKey' | 'sectionLabel'> {
  return {
    sectionKey: `${addDays(weekStart, 6)} duties`,
    sectionLabel: `${locale.t('duties.title')} · ${formatWeek(weekStart, locale)}`,
  };
}

function findSchedule({ source }: Assignment, tables: Tables): ProposalRow['schedule'] {
  if (source.kind === 'duty') {
    return { weekStart: source.duty.weekStart, tab: 'duties' };
  }
  const meeting = findRecord(tables.meetings, source.part.meetingId);
  return meeting && { weekStart: meeting.weekStart, tab: meeting.kind };
}

function buildDecisionRow(
  { assignment, suggestion, openReason }: Decision,
  tables: Tables,
  locale: Locale,
): ProposalRow {
  const { t, formatDate } = locale;
  const { key, source, dates, personId } = assignment;
  const row = {
    key,
    title: getAssignmentTitle(assignment, t),
    ...(source.kind === 'duty'
      ? getDutySection(source.duty.weekStart, locale)
      : { sectionKey: dates[0], sectionLabel: formatDate(dates[0], 'weekdayDayMonth') }),
  };
  if (!suggestion) {
    return {
      ...row,
      details: t(`planning.openReasons.${openReason}`),
      schedule: findSchedule(assignment, tables),
    };
  }
  return {
    ...row,
    assigneeName: getPersonName(tables.people, personId, locale),
    details: describeLastUse(assignment, suggestion.candidate, locale),
    reason: suggestion.reason === 'longestWait' ? undefined : t(`planning.reasons.${suggestion.reason}`),
  };
}

function buildGroupRow(decision: GroupDecision, locale: Locale): ProposalRow {
  const { t } = locale;
  const { duty, group } = decision;
  return {
    key: duty.id,
    title: getDutyName(duty.type, t),
    ...getDutySection(duty.weekStart, locale),
    assigneeName: t('duties.groupName', { name: group.name }),
    details: describeGroupWait(decision, duty, locale),
  };
}

/** Lists each eligibility for which assignments stayed open because nobody has it. */
export function listMissingEligibilities({ decisions }: Proposal): Eligibility[] {
  const unfilled = decisions.filter(({ openReason }) => openReason === 'nobodyEligible');
  return [...new Set(unfilled.map(({ assignment }) => assignment.eligibility))];
}

/**
 * What stays open comes first, then a section for each meeting and for each week's duties. It omits
 * what `listMissingEligibilities` explains, which would otherwise repeat for every week.
 */
export function buildProposalSections(
  proposal: Proposal,
  tables: Tables,
  locale: Locale,
): ListSection<ProposalRow>[] {
  const missingEligibilities = listMissingEligibilities(proposal);
  const decisions = proposal.decisions.filter(({ assignment, openReason }) => {
    const cause = openReason === 'needsStudent' ? assignment.partner : assignment;
    return !cause || !missingEligibilities.includes(cause.eligibility);
  });
  const rows = sortBy(
    [
      ...decisions.map(decision => buildDecisionRow(decision, tables, locale)),
      ...proposal.groupDecisions.map(decision => buildGroupRow(decision, locale)),
    ],
    row => row.sectionKey,
  );
  const filledSections = groupBy(
    rows.filter(row => row.assigneeName),
    row => row.sectionLabel,
  );
  return [
    { label: locale.t('planning.auto.stillOpen'), items: rows.filter(row => !row.assigneeName) },
    ...Array.from(filledSections, ([label, items]) => ({ label, items })),
  ];
}
