import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { getMonth, getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectToday, selectViewerId } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { formatMonthTitle } from './describeReport';
import { HistoryState } from './HistoryState';
import { HISTORY_YEAR_COUNT } from './months';
import { getReportCategory } from './pioneers';
import { type CardRow, listCardRows, sumCardHours } from './recordCard';
import { RecordCardsExportSheet } from './RecordCardsExportSheet';
import { getEntryMode, isReportExpected } from './reporters';
import { ReportRow } from './ReportRow';
import { ServiceYearCard } from './ServiceYearCard';
import { useReportTables } from './useReportTables';

export function RecordCardScreen({
  route,
}: StaticScreenProps<{ personId: string; serviceYear?: number }>): ReactElement {
  const { personId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isOwnCard = useAppSelector(selectViewerId) === personId;
  const hasRight = useHasRight('reports');
  const currentMonth = getMonth(today);
  const currentYear = getServiceYear(currentMonth);
  const [serviceYear, setServiceYear] = useState(route.params.serviceYear ?? currentYear);
  const [isExporting, setIsExporting] = useState(false);
  const source = useReportTables(listServiceYearMonths(serviceYear)[0]);
  const { tables } = source;
  const rows = listCardRows(tables, personId, serviceYear);
  const category = getReportCategory(tables, personId, currentMonth);
  const totalHours = sumCardHours(rows);

  if (!isOwnCard && !hasRight) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (findRecord(tables.people, personId)?.isErased !== false) {
    return <UnavailableScreen reason="missing" />;
  }

  function renderRow({ month, report }: CardRow): ReactElement {
    const canEnter = hasRight && getEntryMode(tables, personId, month, today) !== undefined;
    const rowProps = {
      title: formatMonthTitle(month, locale, 'month'),
      onPress: canEnter ? () => navigation.navigate('ReportForm', { personId, month }) : undefined,
    };
    return report || (month < currentMonth && isReportExpected(tables, personId, month)) ? (
      <ReportRow key={month} {...rowProps} report={report} impliedCategory={category} />
    ) : (
      <ListRow key={month} {...rowProps} titleColor="textMuted" />
    );
  }

  return (
    <Screen
      title={getPersonName(tables.people, personId, locale)}
      subtitle={`${t('reports.card.title')} · ${t(`reports.category.${category}`)}`}
      actions={
        <IconButton
          icon="print-outline"
          label={t('reports.card.export')}
          onPress={() => setIsExporting(true)}
        />
      }
      toolbar={
        <PeriodSwitcher
          unit="year"
          title={t('reports.serviceYear', { year: serviceYear })}
          isFirst={serviceYear <= currentYear - HISTORY_YEAR_COUNT}
          isLast={serviceYear >= currentYear}
          onStep={step => setServiceYear(serviceYear + step)}
        />
      }
    >
      {source.isComplete ? (
        <>
          <ServiceYearCard tables={tables} personId={personId} serviceYear={serviceYear} />
          {hasRight && (
            <RowCard>
              <ListRow
                icon="ribbon-outline"
                title={t('reports.enrolments.title')}
                onPress={() => navigation.navigate('PioneerEnrolments', { personId })}
              />
            </RowCard>
          )}
          <RowCard>
            {rows.filter(({ month }) => month <= currentMonth).map(renderRow)}
            {totalHours > 0 && (
              <ListRow
                title={t('reports.card.totalHours')}
                trailing={<Text variant="figureSmall">{totalHours}</Text>}
              />
            )}
          </RowCard>
        </>
      ) : (
        <HistoryState source={source} />
      )}
      {isExporting && (
        <RecordCardsExportSheet
          serviceYear={serviceYear}
          scope={{ personId }}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
