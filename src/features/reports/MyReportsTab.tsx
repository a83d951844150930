import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/Headings';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { getServiceYear } from '../../lib/dates';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectTables, selectToday, selectViewerId } from '../../store/selectors';
import { FailedEditCard } from '../syncStatus/FailedEditCard';
import { formatMonthTitle } from './describeReport';
import { listReportMonths } from './months';
import { MyMonthReport } from './MyMonthReport';
import { Panel } from './Panel';
import { selectOwnQueuedReports } from './queuedReports';
import { getFormMonth } from './reporters';
import { findReport } from './reportIndex';
import { ServiceYearCard } from './ServiceYearCard';
import type { ReportsTabProps } from './types';

export function MyReportsTab({
  requestedMonth,
  onMonthChange,
  ...screenProps
}: ReportsTabProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const tables = useAppSelector(selectTables);
  const personId = useAppSelector(selectViewerId);
  const today = useAppSelector(selectToday);
  const queuedReports = useAppSelector(selectOwnQueuedReports);
  const months = listReportMonths(today);
  // Independent of `tables`, so that a sent report stays in view.
  const defaultMonth = useMemo(
    () => getFormMonth(selectTables(store.getState()), personId, today),
    [store, personId, today],
  );
  const month = months.find(candidate => candidate === requestedMonth) ?? defaultMonth;
  const serviceYear = getServiceYear(month);

  // The status of a report that was just sent or refused is at the top, and its button far below.
  const scrollKey = findReport(tables, personId, month) ? 'report' : 'form';

  return (
    <Screen isRoot scrollKey={scrollKey} {...screenProps}>
      <SegmentedControl
        isSecondary={Boolean(screenProps.toolbar)}
        options={months.map(value => ({ value, label: formatMonthTitle(value, locale, 'month') }))}
        value={month}
        onChange={onMonthChange}
      />
      {queuedReports.map(
        ({ mutation }) =>
          mutation.error && (
            <Stack key={mutation.id}>
              <FailedEditCard mutation={mutation} error={mutation.error} />
              {['month_locked', 'month_not_open'].includes(mutation.error.code) && (
                <Banner icon="information-circle" color="accent" message={t('reports.mine.missedMessage')} />
              )}
            </Stack>
          ),
      )}
      {months.map(panelMonth => (
        <Panel key={panelMonth} isShown={panelMonth === month}>
          <MyMonthReport month={panelMonth} />
        </Panel>
      ))}
      <SectionTitle
        title={t('reports.serviceYear', { year: serviceYear })}
        action={{
          label: t('reports.mine.card'),
          onPress: () => navigation.navigate('RecordCard', { personId, serviceYear }),
        }}
      />
      <ServiceYearCard tables={tables} personId={personId} serviceYear={serviceYear} />
    </Screen>
  );
}
