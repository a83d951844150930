import { createAppSelector, selectTables, selectToday, selectViewerId } from '../../store/selectors';
import { findLock, listReportMonths } from './months';
import { getFormMonth, listMissingPeople, listReporters } from './reporters';

/** The previous month, while the viewer's report for it is due. */
export const selectOpenReportMonth = createAppSelector(
  [selectTables, selectViewerId, selectToday],
  (tables, viewerId, today): string | undefined => {
    const [previousMonth] = listReportMonths(today);
    return getFormMonth(tables, viewerId, today) === previousMonth ? previousMonth : undefined;
  },
);

/** The previous month's missing reports, 0 once it is locked. Meaningful only with the reports right. */
export const selectMissingReports = createAppSelector([selectTables, selectToday], (tables, today) => {
  const [month] = listReportMonths(today);
  return {
    month,
    count: findLock(tables, month) ? 0 : listMissingPeople(listReporters(tables, month)).length,
  };
});
