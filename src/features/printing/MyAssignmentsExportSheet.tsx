import type { ReactElement } from 'react';

import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { buildAssignmentsDocument, listPrintableAssignments } from './assignmentsDocument';
import { ExportSheet } from './ExportSheet';

export function MyAssignmentsExportSheet({
  personId,
  onClose,
}: {
  personId: string;
  onClose: () => void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const count = listPrintableAssignments(tables, personId, useAppSelector(selectToday)).length;
  return (
    <ExportSheet
      title={t('printing.largePrint')}
      summary={count > 0 ? t('printing.assignmentCount', { count }) : t('printing.noAssignments')}
      details={getPersonName(tables.people, personId, locale)}
      isEmpty={count === 0}
      action="print"
      buildDocument={context => buildAssignmentsDocument(context, personId)}
      onClose={onClose}
    />
  );
}
