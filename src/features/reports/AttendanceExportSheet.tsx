import type { ReactElement } from 'react';

import { useLocale } from '../../i18n';
import { listServiceYearMonths } from '../../lib/dates';
import { buildAttendanceDocument } from './attendanceDocument';
import { ReportExportSheet } from './ReportExportSheet';
import { useReportTables } from './useReportTables';

export function AttendanceExportSheet({
  serviceYear,
  onClose,
}: {
  serviceYear: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <ReportExportSheet
      source={useReportTables(listServiceYearMonths(serviceYear)[0])}
      title={t('reports.export.attendance')}
      summary={t('reports.serviceYear', { year: serviceYear })}
      buildDocument={context => buildAttendanceDocument(context, serviceYear)}
      onClose={onClose}
    />
  );
}
