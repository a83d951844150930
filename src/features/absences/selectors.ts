import { sortBy } from '../../lib/collections';
import { createAppSelector, selectToday } from '../../store/selectors';

/** The absences that have not ended, by start date. */
export const selectUpcomingAbsences = createAppSelector(
  [state => state.sync.tables.absences, selectToday],
  (absences, today) =>
    sortBy(
      Object.values(absences).filter(({ endDate }) => endDate >= today),
      ({ startDate, id }) => `${startDate} ${id}`,
    ),
);
