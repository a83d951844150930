import { type ReactElement, useState } from 'react';

import { SelectField } from '../../components/form/PickerFields';
import { useLocale } from '../../i18n';
import { listServiceYearMonths } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectSortedGroups, selectSortedPeople } from '../people/selectors';
import { ALL_GROUPS, filterByGroup, NO_GROUP } from './groupProgress';
import { hasRecordCard } from './recordCard';
import { buildRecordCardsDocument } from './recordCardsDocument';
import { ReportExportSheet } from './ReportExportSheet';
import { useReportTables } from './useReportTables';

interface RecordCardsExportSheetProps {
  serviceYear: number;
  /** One person, or the group that is selected at first. */
  scope: { personId?: string; groupKey?: string };
  onClose: () => void;
}

export function RecordCardsExportSheet({
  serviceYear,
  scope,
  onClose,
}: RecordCardsExportSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const source = useReportTables(listServiceYearMonths(serviceYear)[0]);
  const everyone = useAppSelector(state => selectSortedPeople(state, locale));
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const [groupKey, setGroupKey] = useState(scope.groupKey ?? ALL_GROUPS);
  const people = scope.personId
    ? everyone.filter(({ id }) => id === scope.personId)
    : filterByGroup(everyone, groupKey).filter(({ id }) => hasRecordCard(source.tables, id, serviceYear));

  return (
    <ReportExportSheet
      source={source}
      title={t(scope.personId ? 'reports.card.title' : 'reports.export.cards')}
      summary={joinDetails([
        t('reports.export.cardCount', { count: people.length }),
        t('reports.serviceYear', { year: serviceYear }),
      ])}
      isEmpty={people.length === 0}
      buildDocument={context => buildRecordCardsDocument(context, people, serviceYear)}
      onClose={onClose}
    >
      {!scope.personId && (
        <SelectField
          label={t('reports.columns.group')}
          value={groupKey}
          onChange={setGroupKey}
          options={[
            { value: ALL_GROUPS, label: t('reports.everyone') },
            ...groups.map(group => ({ value: group.id, label: group.name })),
            { value: NO_GROUP, label: t('reports.noGroup') },
          ]}
        />
      )}
    </ReportExportSheet>
  );
}
