import type { ReactElement } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { countDaysBetween } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { STATUS_COLORS } from './status';
import type { TerritoryItem } from './territoryList';

/** The due date, and how much of the time until then has passed. */
export function DueSummary({ item }: { item: TerritoryItem }): ReactElement | null {
  const { t, formatDate } = useLocale();
  const today = useAppSelector(selectToday);
  const { assignedAt, dueAt } = item;
  if (!assignedAt || !dueAt) {
    return null;
  }
  const remainingDays = countDaysBetween(today, dueAt);
  const color = STATUS_COLORS[item.status];
  const remainingText =
    remainingDays === 0
      ? t('territories.dueToday')
      : t(remainingDays > 0 ? 'territories.daysLeft' : 'territories.daysOverdue', {
          count: Math.abs(remainingDays),
        });
  const fraction =
    remainingDays > 0 ? countDaysBetween(assignedAt, today) / countDaysBetween(assignedAt, dueAt) : 1;
  return (
    <Stack gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong">
          {t('territories.dueOn', { date: formatDate(dueAt, 'dayMonthYear') })}
        </Text>
        <Text variant="secondaryStrong" color={color}>
          {remainingText}
        </Text>
        <WaitingBadge recordId={item.id} />
      </Row>
      <ProgressBar fraction={fraction} color={color} />
    </Stack>
  );
}
