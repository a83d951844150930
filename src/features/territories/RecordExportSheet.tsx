import { type ReactElement, useState } from 'react';

import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { ExportSheet } from '../printing/ExportSheet';
import { getServiceYearOfDate, listRecordEntries } from './assignmentRecord';
import { buildRecordDocument } from './recordDocument';

export function RecordExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const currentYear = getServiceYearOfDate(useAppSelector(selectToday));
  const [year, setYear] = useState(currentYear);
  const entries = listRecordEntries(tables, year, locale);
  return (
    <ExportSheet
      title={t('territories.record.title')}
      summary={t('territories.record.territoryCount', { count: entries.length })}
      details={t('territories.record.workedCount', { total: entries.filter(entry => entry.isWorked).length })}
      action="print"
      buildDocument={context => buildRecordDocument(context, year)}
      onClose={onClose}
    >
      <PeriodSwitcher
        unit="year"
        title={t('territories.record.serviceYear', { year })}
        isFirst={!Object.values(tables.territoryEvents).some(event => getServiceYearOfDate(event.at) < year)}
        isLast={year === currentYear}
        onStep={step => setYear(year + step)}
      />
    </ExportSheet>
  );
}
