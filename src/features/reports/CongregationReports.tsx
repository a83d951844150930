import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsAdmin, selectViewerId } from '../../store/selectors';
import { selectSortedGroups } from '../people/selectors';
import { ALL_GROUPS, listGroupProgress } from './groupProgress';
import { GroupProgressRow } from './GroupProgressRow';
import { HistoryState } from './HistoryState';
import { LockBanner } from './LockBanner';
import { MonthPicker } from './MonthPicker';
import { MonthProgressCard } from './MonthProgressCard';
import { listReporters } from './reporters';
import { getTotals } from './totals';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';
import type { ReportTables } from './useReportTables';

const DETAIL_LINKS = [
  { route: 'PublisherActivity', section: 'activity', icon: 'pulse-outline' },
  { route: 'Pioneers', section: 'pioneers', icon: 'trending-up-outline' },
  { route: 'Attendance', section: 'attendance', icon: 'people-outline' },
] as const;

interface CongregationReportsProps {
  source: ReportTables;
  month: string;
  onMonthChange: (month: string) => void;
}

export function CongregationReports({
  source,
  month,
  onMonthChange,
}: CongregationReportsProps): ReactElement {
  const { tables } = source;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const viewerId = useAppSelector(selectViewerId);
  const isAdmin = useAppSelector(selectIsAdmin);
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const reporters = useMemo(() => listReporters(tables, month), [tables, month]);
  const totals = useMemo(() => getTotals(tables, month), [tables, month]);
  const monthPicker = <MonthPicker month={month} onChange={onMonthChange} />;

  if (!source.isComplete) {
    return (
      <>
        {monthPicker}
        <HistoryState source={source} />
      </>
    );
  }
  return (
    <>
      <MonthProgressCard tables={tables} month={month} reporters={reporters} monthPicker={monthPicker} />
      <LockBanner tables={tables} month={month} />
      <TotalsCard tables={tables} month={month} totals={totals} />
      {reporters.length > 0 ? (
        <>
          <SectionTitle
            title={t('reports.byGroup')}
            action={{
              label: t('reports.everyone'),
              onPress: () => navigation.navigate('MonthReports', { month, groupKey: ALL_GROUPS }),
            }}
          />
          <RowCard>
            {listGroupProgress(groups, reporters, viewerId).map(progress => (
              <GroupProgressRow key={progress.groupKey} month={month} progress={progress} />
            ))}
          </RowCard>
        </>
      ) : (
        <EmptyState icon="people" title={t('reports.empty.title')} message={t('reports.empty.message')}>
          <Button variant="outline" label={t('people.title')} onPress={() => navigation.navigate('People')} />
        </EmptyState>
      )}
      <RowCard>
        {DETAIL_LINKS.map(({ route, section, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`reports.${section}.title`)}
            subtitle={t(`reports.${section}.summary`)}
            onPress={() => navigation.navigate(route, { month })}
          />
        ))}
        {isAdmin && (
          <ListRow
            icon="download-outline"
            title={t('imports.reports.title')}
            subtitle={t('imports.description')}
            onPress={() => navigation.navigate('ImportFile', { kind: 'reports' })}
          />
        )}
      </RowCard>
      <SectionTitle title={t('reports.trend.title')} />
      <TrendCard month={month} />
    </>
  );
}
