import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { addMonths, getServiceYear } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { selectSortedPeople } from '../people/selectors';
import { ACTIVITY_MONTH_COUNT, type ActivityStatus, filterByStatus, listActivities } from './activity';
import { formatMonthTitle } from './describeReport';
import { HistoryState } from './HistoryState';
import { ParticipationStrip } from './ParticipationStrip';
import { useReportTables } from './useReportTables';

const FILTERS = [
  { status: 'active', color: 'success' },
  { status: 'irregular', color: 'warning' },
  { status: 'inactive', color: 'primaryText' },
] as const;

export function PublisherActivityScreen({ route }: StaticScreenProps<{ month: string }>): ReactElement {
  const { month } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const firstMonth = addMonths(month, 1 - ACTIVITY_MONTH_COUNT);
  const source = useReportTables(firstMonth);
  const [shownStatus, setShownStatus] = useState<ActivityStatus>('active');
  const activities = source.isComplete ? listActivities(source.tables, month, people) : [];

  return (
    <Screen
      hasList
      title={t('reports.activity.title')}
      subtitle={`${formatMonthTitle(firstMonth, locale)} – ${locale.formatMonth(month)}`}
      toolbar={
        <ChipBar>
          {FILTERS.map(({ status, color }) => (
            <Chip
              key={status}
              color={color}
              label={`${t(`reports.activity.${status}`)} ${filterByStatus(activities, status).length}`}
              isSelected={status === shownStatus}
              onPress={() => setShownStatus(status)}
            />
          ))}
        </ChipBar>
      }
    >
      <VirtualList
        header={
          <Text variant="secondary" color="textMuted">
            {t(`reports.activity.${shownStatus}Hint`)}
          </Text>
        }
        sections={[{ items: filterByStatus(activities, shownStatus) }]}
        getKey={({ person }) => person.id}
        renderItem={({ person, participation }) => (
          <ListRow
            hasAvatar
            title={getFullName(person)}
            subtitle={joinDetails([
              t('reports.activity.months', {
                participated: participation.filter(Boolean).length,
                count: participation.length,
              }),
              findRecord(source.tables.groups, person.groupId)?.name,
            ])}
            onPress={() =>
              navigation.navigate('RecordCard', { personId: person.id, serviceYear: getServiceYear(month) })
            }
          >
            <ParticipationStrip participation={participation} />
          </ListRow>
        )}
        emptyState={
          source.isComplete ? (
            <EmptyState icon="pulse" title={t('reports.activity.empty')} />
          ) : (
            <HistoryState source={source} />
          )
        }
      />
    </Screen>
  );
}
