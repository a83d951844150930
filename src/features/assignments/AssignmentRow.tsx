import type { ReactElement, ReactNode } from 'react';

import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { describeAssignment, joinDetails } from './describeAssignment';
import type { Assignment } from './personAssignments';
import { useOpenTarget } from './useOpenTarget';

interface AssignmentRowProps {
  assignment: Assignment;
  /** Replaces opening the assignment's schedule. */
  onPress?: () => void;
  children?: ReactNode;
}

export function AssignmentRow({ assignment, onPress, children }: AssignmentRowProps): ReactElement {
  const openTarget = useOpenTarget();
  const { title, timeText, details } = describeAssignment(
    assignment,
    useLocale(),
    useAppSelector(selectTables),
  );
  return (
    <ListRow
      leading={<DateTile date={assignment.date} />}
      title={title}
      subtitle={joinDetails([timeText, details])}
      onPress={onPress ?? (() => openTarget(assignment))}
    >
      {children}
    </ListRow>
  );
}
