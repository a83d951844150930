import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { type Locale, useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { countDaysBetween, getMonth, getWeekStart } from '../../lib/dates';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectToday, selectViewerId } from '../../store/selectors';
import { SPACING } from '../../theme';
import { MyAssignmentsExportSheet } from '../printing/MyAssignmentsExportSheet';
import { AssignmentRow } from './AssignmentRow';
import { DeclineButton } from './DeclineButton';
import { DeclineStatus } from './DeclineStatus';
import type { Assignment } from './personAssignments';
import { selectMyAssignments } from './selectors';

/** The width of a row's padding, date tile and gap, which aligns the button with the title. */
const TITLE_INSET = 68;

function getSectionLabel(date: string, today: string, { t, formatMonth }: Locale): string {
  const dayCount = countDaysBetween(getWeekStart(today), date);
  if (dayCount < 14) {
    return t(dayCount < 7 ? 'common.thisWeek' : 'common.next.week');
  }
  const month = getMonth(date);
  return month === getMonth(today) ? t('assignments.laterThisMonth') : formatMonth(month);
}

function MyAssignmentRow({ assignment }: { assignment: Assignment }): ReactElement {
  return (
    <>
      <AssignmentRow assignment={assignment}>
        <DeclineStatus assignment={assignment} />
      </AssignmentRow>
      <View style={styles.action}>
        <DeclineButton assignment={assignment} isCompact />
      </View>
    </>
  );
}

export function MyAssignmentsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const openTab = useOpenTab();
  const assignments = useAppSelector(selectMyAssignments);
  const today = useAppSelector(selectToday);
  const viewerId = useAppSelector(selectViewerId);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const sections = groupBy(assignments, ({ date }) => getSectionLabel(date, today, locale));
  return (
    <Screen
      title={t('assignments.title')}
      hasList
      actions={
        assignments.length > 0 && (
          <IconButton icon="print-outline" label={t('common.print')} onPress={() => setIsExportOpen(true)} />
        )
      }
    >
      <VirtualList
        sections={Array.from(sections, ([label, items]) => ({ label, items }))}
        getKey={assignment => assignment.key}
        renderItem={assignment => <MyAssignmentRow assignment={assignment} />}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('assignments.empty.title')}
            message={t('assignments.empty.message')}
          >
            <Button
              variant="outline"
              label={t('assignments.empty.findShift')}
              onPress={() => openTab('Ministry', { tab: 'shifts' })}
            />
          </EmptyState>
        }
      />
      {isExportOpen && (
        <MyAssignmentsExportSheet personId={viewerId} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    marginLeft: TITLE_INSET,
    marginRight: SPACING.md,
    marginTop: -SPACING.lg,
  },
});
