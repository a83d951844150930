import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getServiceYear } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { filterByQuery } from '../../lib/search';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { selectSortedPeople } from '../people/selectors';
import { formatMonthTitle } from './describeReport';
import { ALL_GROUPS, filterByGroup } from './groupProgress';
import { HistoryState } from './HistoryState';
import { findLock } from './months';
import { RecordCardsExportSheet } from './RecordCardsExportSheet';
import {
  getEntryMode,
  getReportState,
  listMissingPeople,
  listReporters,
  type ReportState,
} from './reporters';
import { ReportRow } from './ReportRow';
import { useReportTables } from './useReportTables';

const STATE_ORDER: ReportState[] = ['missing', 'notParticipated', 'participated'];

/** One group's reports for a month, or everyone's, with the missing ones first. */
export function MonthReportsScreen({
  route,
}: StaticScreenProps<{ month: string; groupKey: string }>): ReactElement {
  const { month, groupKey } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const source = useReportTables(month);
  const { tables } = source;
  const [query, setQuery] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const reporters = source.isComplete ? listReporters(tables, month, filterByGroup(people, groupKey)) : [];
  const matches = filterByQuery(reporters, query, ({ person }) => getFullName(person));
  const firstMissingPerson = listMissingPeople(reporters).at(0);
  const serviceYear = getServiceYear(month);

  function openReport(personId: string): void {
    if (getEntryMode(tables, personId, month, today)) {
      navigation.navigate('ReportForm', { personId, month, groupKey });
    } else {
      navigation.navigate('RecordCard', { personId, serviceYear });
    }
  }

  return (
    <Screen
      hasList
      title={
        findRecord(tables.groups, groupKey)?.name ??
        t(groupKey === ALL_GROUPS ? 'reports.everyone' : 'reports.noGroup')
      }
      subtitle={joinDetails([
        formatMonthTitle(month, locale),
        findLock(tables, month) && t('reports.status.locked'),
      ])}
      actions={
        <IconButton
          icon="print-outline"
          label={t('reports.export.cards')}
          onPress={() => setIsExporting(true)}
        />
      }
      footer={
        firstMissingPerson && (
          <Button
            icon="create-outline"
            label={t(findLock(tables, month) ? 'reports.entry.enterLate' : 'reports.entry.enterMissing')}
            onPress={() => openReport(firstMissingPerson.id)}
          />
        )
      }
    >
      <VirtualList
        header={<SearchBox label={t('common.search')} initialValue={query} onChange={setQuery} />}
        sections={STATE_ORDER.map(state => {
          const items = matches.filter(({ report }) => getReportState(report) === state);
          return { label: `${t(`reports.state.${state}`)} · ${items.length}`, items };
        })}
        getKey={({ person }) => person.id}
        renderItem={({ person, report }) => (
          <ReportRow
            hasAvatar
            isStateImplied
            title={getFullName(person)}
            report={report}
            onPress={() => openReport(person.id)}
          />
        )}
        emptyState={
          source.isComplete ? (
            <EmptyState
              icon="search"
              title={t('common.noMatches')}
              message={t(query ? 'common.noMatchesHint' : 'reports.empty.message')}
            />
          ) : (
            <HistoryState source={source} />
          )
        }
      />
      {isExporting && (
        <RecordCardsExportSheet
          serviceYear={serviceYear}
          scope={{ groupKey }}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
