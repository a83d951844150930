import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { type Locale, useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { formatMonthTitle } from './describeReport';
import { includesMonth, listEnrolments } from './pioneers';
import type { PioneerEnrolment } from './types';

function describePeriod({ startMonth, endMonth }: PioneerEnrolment, locale: Locale): string {
  if (endMonth === null) {
    return locale.t('reports.enrolments.since', { month: locale.formatMonth(startMonth) });
  }
  const start = formatMonthTitle(startMonth, locale);
  return startMonth === endMonth ? start : `${start} – ${locale.formatMonth(endMonth)}`;
}

export function PioneerEnrolmentsScreen({ route }: StaticScreenProps<{ personId: string }>): ReactElement {
  const { personId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const tables = useAppSelector(selectTables);
  const currentMonth = getMonth(useAppSelector(selectToday));
  const enrolments = listEnrolments(tables, personId).reverse();

  return (
    <Screen
      title={t('reports.enrolments.title')}
      subtitle={getPersonName(tables.people, personId, locale)}
      addButton={{
        label: t('reports.enrolments.add'),
        onPress: () => navigation.navigate('EnrolmentForm', { personId }),
      }}
    >
      {enrolments.length === 0 ? (
        <EmptyState
          icon="ribbon"
          title={t('reports.enrolments.empty')}
          message={t('reports.enrolments.emptyMessage')}
        />
      ) : (
        <RowCard>
          {enrolments.map(enrolment => (
            <ListRow
              key={enrolment.id}
              title={t(`reports.category.${enrolment.category}`)}
              subtitle={`${describePeriod(enrolment, locale)}\n${t('reports.enrolments.goal', { hours: enrolment.monthlyGoal })}`}
              trailing={
                <Stack gap="xs">
                  {includesMonth(enrolment, currentMonth) && (
                    <Badge color="success" label={t('reports.enrolments.current')} />
                  )}
                  <WaitingBadge recordId={enrolment.id} />
                </Stack>
              }
              onPress={() => navigation.navigate('EnrolmentForm', { personId, enrolmentId: enrolment.id })}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
