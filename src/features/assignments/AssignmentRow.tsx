import type { ReactElement, ReactNode } from 'react';

import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { describeAssignment } from './describeAssignment';
import type { Assignment } from './personAssignments';
import { useOpenTarget } from './useOpenTarget';

interface AssignmentRowProps {
  assignment: Assignment;
  children?: ReactNode;
}

export function AssignmentRow({ assignment, children }: AssignmentRowProps): ReactElement {
  const openTarget = useOpenTarget();
  const locale = useLocale();
  const { title, timeText, details } = describeAssignment(assignment, locale, useAppSelector(selectTables));
  // The date tile has no month.
  const isInThisMonth = getMonth(assignment.date) === getMonth(useAppSelector(selectToday));
  const dateText = !isInThisMonth && locale.formatDate(assignment.date, 'dayMonthShort');
  return (
    <ListRow
      leading={<DateTile date={assignment.date} />}
      title={title}
      subtitle={joinDetails([dateText, timeText, details])}
      onPress={() => openTarget(assignment)}
    >
      {children}
    </ListRow>
  );
}
