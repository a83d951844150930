import { type ReactElement, useState } from 'react';

import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { useLocale } from '../../i18n';
import { addMonths } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { getWeekMonth } from '../planning/plan';
import { ExportSheet } from '../printing/ExportSheet';
import type { ExportAction } from '../printing/useExportDocument';
import { buildRosterDocument, listRosterEntries } from './rosterDocument';

interface DutyExportSheetProps {
  weekStart: string;
  action?: ExportAction;
  onClose: () => void;
}

/** Prints or shares a month's roster, starting on the month that holds most of the week. */
export function DutyExportSheet({ weekStart, action, onClose }: DutyExportSheetProps): ReactElement {
  const { t, formatMonth } = useLocale();
  const [month, setMonth] = useState(getWeekMonth(weekStart));
  const entries = listRosterEntries(useAppSelector(selectTables), month);
  const dayCount = new Set(entries.map(({ date }) => date)).size;
  return (
    <ExportSheet
      title={t('duties.roster.title')}
      summary={dayCount > 0 ? t('duties.roster.summary', { count: dayCount }) : t('duties.roster.empty')}
      details={t('duties.roster.details')}
      isEmpty={dayCount === 0}
      action={action}
      buildDocument={context => buildRosterDocument(context, month)}
      onClose={onClose}
    >
      <PeriodSwitcher
        unit="month"
        title={formatMonth(month)}
        onStep={step => setMonth(addMonths(month, step))}
      />
    </ExportSheet>
  );
}
