import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ScalingTouchable, Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a button inside a row or beside a title. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'accent',
  text: 'accent',
  danger: 'primaryText',
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isLoading } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const hasFrame = variant === 'primary' || variant === 'outline';
  // Compact buttons repeat in the rows of long lists.
  const Base = isCompact ? Touchable : ScalingTouchable;
  return (
    <Base
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasFrame && styles[isDisabled ? 'disabled' : variant],
        isCompact && !hasFrame && styles.link,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        maxScale={1.6}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Base>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  link: { paddingHorizontal: 0, gap: SPACING.xs },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.accent },
  disabled: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
}));
