import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, type ScreenProps } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { createStyles } from '../../theme';

export interface StepPosition {
  index: number;
  count: number;
}

interface StepScreenProps extends Pick<ScreenProps, 'title' | 'footer' | 'children'> {
  step?: StepPosition;
  message: string;
}

/** One step of a flow, with its progress and an explanation. */
export function StepScreen({ step, message, children, ...screenProps }: StepScreenProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const progress = step && (
    <Row gap="xs" aria-hidden style={styles.progress}>
      {Array.from({ length: step.count }, (_, index) => (
        <View key={index} style={[styles.segment, index <= step.index && styles.reachedSegment]} />
      ))}
    </Row>
  );
  return (
    // The key resets the scroll position for each step.
    <Screen
      key={step?.index}
      {...screenProps}
      canRefresh={false}
      actions={progress}
      overline={step && t('auth.step', { number: step.index + 1, total: step.count })}
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { marginRight: 12 },
  segment: { width: 22, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
