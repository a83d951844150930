import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SPACING, tintColor } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** For an empty list, a failure or a missing permission. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <Icon name={icon} size={56} />
      </View>
      <Stack gap="xs">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? <Stack gap="xs">{children}</Stack> : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: SPACING.xl, paddingHorizontal: 20, gap: SPACING.lg },
  illustration: {
    alignSelf: 'center',
    width: 112,
    height: 112,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tintColor(colors.accent),
  },
}));
