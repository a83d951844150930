import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../i18n';
import { getServiceYear } from '../../lib/dates';
import { AttendanceExportSheet } from './AttendanceExportSheet';
import { CsvExportSheet } from './CsvExportSheet';
import { formatMonthTitle } from './describeReport';
import { RecordCardsExportSheet } from './RecordCardsExportSheet';
import { ReportExportSheet } from './ReportExportSheet';
import { buildTotalsDocument } from './totalsDocument';
import type { ReportTables } from './useReportTables';

const EXPORTS = [
  { kind: 'totals', icon: 'calculator-outline' },
  { kind: 'cards', icon: 'id-card-outline' },
  { kind: 'attendance', icon: 'people-outline' },
  { kind: 'csv', icon: 'grid-outline' },
] as const;

interface ExportMenuProps {
  source: ReportTables;
  month: string;
  onClose: () => void;
}

/** Lists the exports, then gives way to the chosen one's sheet. */
export function ExportMenu({ source, month, onClose }: ExportMenuProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [chosenKind, setChosenKind] = useState<(typeof EXPORTS)[number]['kind']>();
  const serviceYear = getServiceYear(month);

  switch (chosenKind) {
    case 'totals':
      return (
        <ReportExportSheet
          source={source}
          title={t('reports.export.totals')}
          summary={formatMonthTitle(month, locale)}
          buildDocument={context => buildTotalsDocument(context, month)}
          onClose={onClose}
        />
      );
    case 'cards':
      return <RecordCardsExportSheet serviceYear={serviceYear} scope={{}} onClose={onClose} />;
    case 'attendance':
      return <AttendanceExportSheet serviceYear={serviceYear} onClose={onClose} />;
    case 'csv':
      return <CsvExportSheet month={month} onClose={onClose} />;
    case undefined:
      return (
        <Sheet title={t('reports.export.title')} onClose={onClose}>
          <RowCard>
            {EXPORTS.map(({ kind, icon }) => (
              <ListRow
                key={kind}
                icon={icon}
                title={t(`reports.export.${kind}`)}
                subtitle={t(`reports.export.${kind}Hint`)}
                onPress={() => setChosenKind(kind)}
              />
            ))}
          </RowCard>
        </Sheet>
      );
  }
}
