import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { addMonths } from '../../lib/dates';
import { HistoryState } from './HistoryState';
import { MonthBarChart } from './MonthChart';
import { computeTrend, TREND_METRICS, TREND_MONTH_COUNT, type TrendMetric } from './trend';
import { useReportTables } from './useReportTables';

/** One figure of the totals over the twelve months that end with `month`. */
export function TrendCard({ month }: { month: string }): ReactElement {
  const { t } = useLocale();
  const source = useReportTables(addMonths(month, 1 - TREND_MONTH_COUNT));
  const [metric, setMetric] = useState<TrendMetric>('reports');
  const bars = useMemo(() => computeTrend(source.tables, month, metric), [source.tables, month, metric]);

  if (!source.isComplete) {
    return <HistoryState source={source} />;
  }
  return (
    <Card>
      <Row wrap gap="xs">
        {TREND_METRICS.map(value => (
          <Chip
            key={value}
            label={t(`reports.shortFigures.${value}`)}
            isSelected={value === metric}
            onPress={() => setMetric(value)}
          />
        ))}
      </Row>
      <MonthBarChart bars={bars} />
    </Card>
  );
}
