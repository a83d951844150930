import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectIsElder, selectToday, selectViewerId } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { AbsenceRow } from './AbsenceRow';
import { selectUpcomingAbsences } from './selectors';

const SCOPES = ['mine', 'everyone'] as const;
type Scope = (typeof SCOPES)[number];

/** Shows the absences of `personId`, or else the viewer's; an elder can then switch to everyone's. */
export function AbsencesScreen({
  route,
}: StaticScreenProps<{ personId?: string; scope?: Scope } | undefined>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const people = useTable('people');
  const today = useAppSelector(selectToday);
  const viewerId = useAppSelector(selectViewerId);
  const isElder = useAppSelector(selectIsElder);
  const [scope, setScope] = useState(route.params?.scope ?? 'mine');
  const personId = scope === 'everyone' ? undefined : (route.params?.personId ?? viewerId);
  const absences = useAppSelector(selectUpcomingAbsences).filter(absence =>
    personId ? absence.personId === personId : people[absence.personId]?.active,
  );
  const addButton = {
    label: t('absences.add'),
    onPress: () => navigation.navigate('AbsenceForm', { personId }),
  };

  if (!isElder && personId !== viewerId) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen
      title={t('absences.title')}
      subtitle={getPersonName(people, route.params?.personId, locale) || t('absences.purpose')}
      hasList
      toolbar={
        isElder &&
        !route.params?.personId && (
          <SegmentedControl
            options={SCOPES.map(value => ({ value, label: t(`absences.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        )
      }
      addButton={absences.length > 0 ? addButton : undefined}
    >
      <VirtualList
        sections={[
          { label: t('absences.current'), items: absences.filter(({ startDate }) => startDate <= today) },
          { label: t('absences.upcoming'), items: absences.filter(({ startDate }) => startDate > today) },
        ]}
        getKey={absence => absence.id}
        renderItem={absence => (
          <AbsenceRow
            absence={absence}
            personName={personId ? undefined : getPersonName(people, absence.personId, locale)}
          />
        )}
        emptyState={
          <EmptyState
            icon="airplane-outline"
            title={t('absences.empty.title')}
            message={t('absences.empty.message')}
          >
            <Button {...addButton} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
