import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={isDisabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
