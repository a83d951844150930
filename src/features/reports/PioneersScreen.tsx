import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { selectActivePeople } from '../people/selectors';
import { GoalBadge } from './GoalBadge';
import { HistoryState } from './HistoryState';
import { computeGoalProgress, PIONEER_CATEGORIES } from './pioneers';
import { useReportTables } from './useReportTables';

/** The progress of everyone who is a pioneer in some month of the service year that holds `month`. */
export function PioneersScreen({ route }: StaticScreenProps<{ month: string }>): ReactElement {
  const { month } = route.params;
  const serviceYear = getServiceYear(month);
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const people = useAppSelector(state => selectActivePeople(state, locale));
  const source = useReportTables(listServiceYearMonths(serviceYear)[0]);
  const { tables, isComplete } = source;
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const pioneers = useMemo(
    () =>
      people.flatMap(person => {
        const progress = isComplete && computeGoalProgress(tables, person.id, month, today);
        return progress ? [{ person, progress }] : [];
      }),
    [people, tables, isComplete, month, today],
  );

  return (
    <Screen
      hasList
      title={t('reports.pioneers.title')}
      subtitle={t('reports.serviceYear', { year: serviceYear })}
      addButton={{ label: t('reports.enrolments.add'), onPress: () => setIsChoosingPerson(true) }}
    >
      <VirtualList
        sections={PIONEER_CATEGORIES.map(category => ({
          label: t(`reports.totals.${category}`),
          items: pioneers.filter(({ progress }) => progress.category === category),
        }))}
        getKey={({ person }) => person.id}
        renderItem={({ person, progress }) => (
          <ListRow
            title={getFullName(person)}

            onPress={() => navigation.navigate('RecordCard', { personId: person.id, serviceYear })}
          >
            <Stack gap="sm">
              <Row justify="space-between" wrap gap="xs">
                <Text variant="secondary" color="textMuted">
                  {`${progress.hours} ${t('reports.goal.ofHours', { goal: progress.goalHours })}`}
                </Text>
                <GoalBadge progress={progress} />
              </Row>
              <ProgressBar color="accent" fraction={progress.hours / progress.goalHours} />
            </Stack>
          </ListRow>
        )}
        emptyState={
          isComplete ? (
            <EmptyState
              icon="ribbon"
              title={t('reports.pioneers.empty')}
              message={t('reports.enrolments.emptyMessage')}
            />
          ) : (
            <HistoryState source={source} />
          )
        }
      />
      {isChoosingPerson && (
        <OptionSheet
          title={t('reports.enrolments.add')}
          options={people.map(person => ({ value: person.id, label: getFullName(person) }))}
          onSelect={personId => navigation.navigate('EnrolmentForm', { personId })}
          onClose={() => setIsChoosingPerson(false)}
        />
      )}
    </Screen>
  );
}
