import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useTable } from '../../store/hooks';
import { type ColorName, SPACING } from '../../theme';
import { describeLateness, describeOrigin, formatMonthTitle } from './describeReport';
import { getPioneerHours } from './pioneers';
import type { ServiceReport } from './types';

const STATUS_STYLES = {
  sent: { icon: 'checkmark-circle', color: 'success' },
  waiting: { icon: 'time-outline', color: 'warning' },
  locked: { icon: 'lock-closed', color: 'textMuted' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface ReportSummaryCardProps {
  report: ServiceReport;
  status: keyof typeof STATUS_STYLES;
}

export function ReportSummaryCard({ report, status }: ReportSummaryCardProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const people = useTable('people');
  const { hours, creditHours } = getPioneerHours(report);
  const details = joinDetails([
    status !== 'waiting' && locale.formatTimestamp(report.submittedAt),
    describeOrigin(report, people, locale),
    describeLateness(report, locale),
  ]);

  function renderFigure(name: 'studies' | 'hours' | 'creditHours', value: number): ReactElement {
    return (
      <ListRow
        key={name}
        title={t(`reports.figures.${name}`)}
        accessory={<Text variant="figureSmall">{value}</Text>}
      />
    );
  }

  return (
    <RowCard>
      <Stack gap="xs" style={styles.header}>
        <Row justify="space-between" wrap gap="sm" aria-live="polite">
          <Text variant="title" role="heading">
            {formatMonthTitle(report.month, locale)}
          </Text>
          <Badge {...STATUS_STYLES[status]} label={t(`reports.status.${status}`)} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {status === 'waiting' ? t('reports.mine.waitingHint') : details}
        </Text>
      </Stack>
      <ListRow
        title={t('reports.form.sharedInMinistry')}
        accessory={<Text variant="bodyStrong">{t(report.participated ? 'common.yes' : 'common.no')}</Text>}
      />
      {report.participated && renderFigure('studies', report.studies)}
      {hours !== null && renderFigure('hours', hours)}
      {creditHours ? renderFigure('creditHours', creditHours) : null}
      {report.comment ? <ListRow title={t('reports.columns.comment')} subtitle={report.comment} /> : null}
    </RowCard>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
