import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useIsLargeText } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** A status, a warning or an error that stays in view. */
export function Banner({ icon, message, color = 'warning', action }: BannerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const actionLink = action && (
    <Touchable onPress={() => action.onPress()} style={[styles.action, !isLargeText && styles.inlineAction]}>
      <Text variant="secondaryStrong" color="accent" maxScale={1.5}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name={icon} color={color} size={18} />
      <View style={styles.content}>
        <Text variant="secondary" maxScale={1.5} style={styles.message}>
          {message}
        </Text>
        {isLargeText && actionLink}
      </View>
      {!isLargeText && actionLink}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1 },
  message: { paddingVertical: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  inlineAction: { maxWidth: '45%', alignItems: 'flex-end' },
}));
