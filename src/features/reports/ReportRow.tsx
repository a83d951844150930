import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useIsWaiting, useTable } from '../../store/hooks';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { describeReport, STATE_COLORS } from './describeReport';
import { getReportState } from './reporters';
import type { ReportCategory, ServiceReport } from './types';

interface ReportRowProps extends Pick<ListRowProps, 'title' | 'hasAvatar' | 'onPress'> {
  report: ServiceReport | undefined;
  /** The category that the row does not repeat. */
  impliedCategory?: ReportCategory;
  /** True in a section whose label names the report's state. */
  isStateImplied?: boolean;
}

export function ReportRow({
  report,
  impliedCategory = 'publisher',
  isStateImplied,
  ...rowProps
}: ReportRowProps): ReactElement {
  const locale = useLocale();
  const people = useTable('people');
  const isWaiting = useIsWaiting(report?.id);
  const state = getReportState(report);
  return (
    <ListRow
      {...rowProps}
      subtitle={report && describeReport(report, people, locale, impliedCategory)}
      trailing={
        isWaiting ? (
          <WaitingBadge recordId={report?.id} />
        ) : (
          !isStateImplied && <Badge color={STATE_COLORS[state]} label={locale.t(`reports.state.${state}`)} />
        )
      }
    >
      {report?.comment ? <Text variant="secondary">{report.comment}</Text> : null}
    </ListRow>
  );
}
