import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { createStyles } from '../../theme';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
/** Labels of four digits would touch, so from this value on only every second bar has one. */
const MIN_WIDE_VALUE = 1000;

interface MonthColumnsProps {
  /** `description` is what a screen reader says after the month. */
  columns: { month: string; description: string; content: ReactNode }[];
}

/** One column a month, each above its month's initial. */
export function MonthColumns({ columns }: MonthColumnsProps): ReactElement {
  const { formatMonth } = useLocale();
  return (
    <Row gap="none" align="flex-end">
      {columns.map(({ month, description, content }) => (
        <Stack
          key={month}
          fill
          gap="xs"
          align="center"
          accessible
          role="img"
          aria-label={`${formatMonth(month)}: ${description}`}
        >
          {content}
          <Text variant="caption" color="textMuted" maxScale={1.3}>
            {formatMonth(month, 'month').charAt(0).toUpperCase()}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A null `value` is a month without data. */
export function MonthBarChart({ bars }: { bars: { month: string; value: number | null }[] }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value ?? 0));
  return (
    <MonthColumns
      columns={bars.map(({ month, value }, index) => ({
        month,
        description: String(value ?? t('reports.noData')),
        content: (
          <>
            <Text variant="caption" color="textMuted" maxScale={1} style={styles.value}>
              {(maxValue < MIN_WIDE_VALUE || (bars.length - index) % 2 === 1) && value}
            </Text>
            <View
              style={[
                styles.bar,
                !value && styles.emptyBar,
                { height: Math.max(((value ?? 0) / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) },
              ]}
            />
          </>
        ),
      }))}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Wider than its column, so that four digits stay on one line on a narrow phone.
  value: { width: 36, textAlign: 'center', fontSize: 10, marginBottom: -2 },
  bar: { width: '76%', borderRadius: 3, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
}));
