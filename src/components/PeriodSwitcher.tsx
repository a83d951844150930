import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n';
import { capitalizeText } from '../i18n/format';
import { SPACING } from '../theme';
import { useTransitionOnChange } from './contentTransition';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface PeriodSwitcherProps {
  unit: 'week' | 'month' | 'year';
  title: string;
  onStep: (step: -1 | 1) => void;
  isFirst?: boolean;
  isLast?: boolean;
  /** Shown below the title. */
  children?: ReactNode;
}

export function PeriodSwitcher({
  unit,
  title,
  onStep,
  isFirst,
  isLast,
  children,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useLocale();
  const setDirection = useTransitionOnChange(title);

  function stepPeriod(step: -1 | 1): void {
    setDirection(step);
    onStep(step);
  }

  return (
    <Row gap="none" style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t(`common.previous.${unit}`)}
        isDisabled={isFirst}
        onPress={() => stepPeriod(-1)}
      />
      <Stack fill gap="none" align="center">
        <Text variant="title" role="heading" align="center" aria-live="polite">
          {capitalizeText(title)}
        </Text>
        {children}
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t(`common.next.${unit}`)}
        isDisabled={isLast}
        onPress={() => stepPeriod(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.md } });
