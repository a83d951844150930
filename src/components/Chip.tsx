import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING, tintColor, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A status colour, which the chip also shows while it is not selected. */
  color?: ColorName;
  /** A checkbox chip shows its state as its icon by default. */
  icon?: IconName;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, color, icon, role = 'radio' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const activeColor = color ?? 'accent';
  const isTinted = isSelected || color !== undefined;
  const backgroundColor = isTinted ? tintColor(colors[activeColor]) : colors.surfaceRaised;
  const stateIcon = isSelected ? 'checkmark' : 'add';
  const shownIcon = icon ?? (role === 'checkbox' && stateIcon);
  const borderColor = isSelected ? colors[activeColor] : 'transparent';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {shownIcon && <Icon name={shownIcon} color={isTinted ? activeColor : 'textMuted'} size={15} />}
        <Text variant="secondaryStrong" color={isTinted ? activeColor : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
