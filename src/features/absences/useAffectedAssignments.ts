import { useMemo } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { type Assignment, listPersonAssignments } from '../assignments/personAssignments';

/** Lists the person's upcoming assignments from `startDate` to `endDate`. */
export function useAffectedAssignments(
  personId: string | null,
  startDate: string | null,
  endDate: string | null,
): Assignment[] {
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  return useMemo(
    () =>
      personId && startDate && endDate
        ? listPersonAssignments(tables, personId, {
            fromDate: startDate > today ? startDate : today,
            toDate: endDate,
          })
        : [],
    [tables, today, personId, startDate, endDate],
  );
}
