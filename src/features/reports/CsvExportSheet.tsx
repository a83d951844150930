import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../i18n';
import { getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { getCongregation } from '../../store/selectors';
import { buildFileName } from '../printing/fileName';
import { useShareFile } from '../printing/useShareFile';
import { formatMonthTitle } from './describeReport';
import { HistoryState } from './HistoryState';
import { buildReportsCsv, listExportedReports } from './reportsCsv';
import { useReportTables } from './useReportTables';

export function CsvExportSheet({ month, onClose }: { month: string; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { isSharing, shareFile } = useShareFile();
  const serviceYear = getServiceYear(month);
  const yearMonths = listServiceYearMonths(serviceYear);
  const source = useReportTables(yearMonths[0]);
  const { tables } = source;
  const [periodIndex, setPeriodIndex] = useState(0);
  const periods = [
    { name: month, title: formatMonthTitle(month, locale), reports: listExportedReports(tables, [month]) },
    {
      name: String(serviceYear),
      title: t('reports.serviceYear', { year: serviceYear }),
      reports: listExportedReports(tables, yearMonths),
    },
  ];
  const { name, reports } = periods[periodIndex];

  async function shareCsv(): Promise<void> {
    const isShared = await shareFile(() => ({
      fileName: buildFileName([getCongregation(tables).name, t('reports.figures.reports'), name], 'csv'),
      mimeType: 'text/csv',
      content: buildReportsCsv(tables, reports, locale),
    }));
    if (isShared) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('reports.export.csv')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('common.share')}
          isDisabled={!source.isComplete || reports.length === 0}
          isLoading={isSharing}
          onPress={shareCsv}
        />
      }
    >
      {source.isComplete ? (
        <RowCard>
          {periods.map((period, index) => (
            <RadioRow
              key={period.name}
              title={period.title}
              subtitle={t('reports.export.reportCount', { count: period.reports.length })}
              isChecked={index === periodIndex}
              onChange={() => setPeriodIndex(index)}
            />
          ))}
        </RowCard>
      ) : (
        <HistoryState source={source} />
      )}
    </Sheet>
  );
}
