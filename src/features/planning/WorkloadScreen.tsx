import { type ReactElement, useMemo, useState } from 'react';

import { ENUM_VALUES } from '../../api/metadata';
import type { Eligibility } from '../../api/types';
import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { SelectField } from '../../components/form/PickerFields';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { addDays } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { filterByQuery } from '../../lib/search';
import { useAppSelector } from '../../store/hooks';
import { selectIsElder, selectToday } from '../../store/selectors';
import { selectActivePeople } from '../people/selectors';
import { EligibilityButton } from './EligibilityButton';
import { selectRoster } from './selectors';
import { listWorkloads } from './workload';
import { WorkloadRow } from './WorkloadRow';

/** The first and last day, counted from today. */
const PERIODS = { quarter: [-91, -1], year: [-365, -1], upcoming: [0, 3660] } as const;
type Period = keyof typeof PERIODS;

// Meetings for field service are shifts, which the roster does not hold.
const ELIGIBILITIES = ENUM_VALUES.Eligibility.filter(value => value !== 'field_service_conductor');

export function WorkloadScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const roster = useAppSelector(selectRoster);
  const today = useAppSelector(selectToday);
  const people = useAppSelector(state => selectActivePeople(state, locale));
  const [period, setPeriod] = useState<Period>('quarter');
  const [eligibility, setEligibility] = useState<Eligibility | null>(null);
  const [isUnusedOnly, setIsUnusedOnly] = useState(false);
  const [query, setQuery] = useState('');
  const workloads = useMemo(() => {
    const [fromDate, toDate] = PERIODS[period].map(offset => addDays(today, offset));
    return listWorkloads(roster, people, { fromDate, toDate, eligibility });
  }, [roster, people, today, period, eligibility]);
  const unused = workloads.filter(({ assignments }) => assignments.length === 0);
  const emptyKey = isUnusedOnly && workloads.length > 0 ? 'allUsed' : 'nobody';

  if (!useAppSelector(selectIsElder)) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen title={t('planning.workload.title')} hasList>
      <VirtualList
        header={
          <>
            <SegmentedControl
              options={(Object.keys(PERIODS) as Period[]).map(value => ({
                value,
                label: t(`planning.workload.periods.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
            <SelectField
              label={t('planning.workload.assignment')}
              options={[
                { value: null, label: t('planning.workload.everything') },
                ...ELIGIBILITIES.map(value => ({ value, label: t(`people.eligibility.${value}`) })),
              ]}
              value={eligibility}
              onChange={setEligibility}
            />
            <SearchBox label={t('common.search')} initialValue={query} onChange={setQuery} />
            <ChipBar>
              <Chip
                label={`${t('common.all')} ${workloads.length}`}
                isSelected={!isUnusedOnly}
                onPress={() => setIsUnusedOnly(false)}
              />
              <Chip
                label={`${t('planning.workload.unused')} ${unused.length}`}
                color={unused.length > 0 ? 'warning' : undefined}
                isSelected={isUnusedOnly}
                onPress={() => setIsUnusedOnly(true)}
              />
            </ChipBar>
          </>
        }
        sections={[
          {
            items: filterByQuery(isUnusedOnly ? unused : workloads, query, ({ person }) =>
              getFullName(person),
            ),
          },
        ]}
        getKey={({ person }) => person.id}
        renderItem={workload => (
          <WorkloadRow workload={workload} maxCount={workloads[0].assignments.length} />
        )}
        emptyState={
          query ? (
            <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t(`planning.workload.empty.${emptyKey}.title`)}
              message={t(`planning.workload.empty.${emptyKey}.message`)}
            >
              {emptyKey === 'nobody' && <EligibilityButton eligibility={eligibility ?? undefined} />}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
