import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING, tintColor, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'accent', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tintColor(colors[color]) }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
