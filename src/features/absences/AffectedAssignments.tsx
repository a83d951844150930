import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectViewerId } from '../../store/selectors';
import { describeAssignment } from '../assignments/describeAssignment';
import { useAffectedAssignments } from './useAffectedAssignments';

interface AffectedAssignmentsProps {
  personId: string | null;
  startDate: string | null;
  endDate: string | null;
}

/** Warns of the assignments that an absence does not remove. Renders nothing if there are none. */
export function AffectedAssignments({
  personId,
  startDate,
  endDate,
}: AffectedAssignmentsProps): ReactElement | null {
  const locale = useLocale();
  const tables = useAppSelector(selectTables);
  const isOwn = useAppSelector(selectViewerId) === personId;
  const assignments = useAffectedAssignments(personId, startDate, endDate);
  if (assignments.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        icon="alert-circle"
        message={locale.t(isOwn ? 'absences.affectedOwn' : 'absences.affectedOther')}
      />
      <RowCard>
        {assignments.map(assignment => (
          <ListRow
            key={assignment.key}
            leading={<DateTile date={assignment.date} />}
            title={describeAssignment(assignment, locale, tables).title}
            subtitle={`${locale.formatDate(assignment.date, 'dayMonth')}, ${assignment.time}`}
          />
        ))}
      </RowCard>
    </>
  );
}
