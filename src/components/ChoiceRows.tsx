import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'onPress' | 'accessory'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...props }: ChoiceRowProps): ReactElement {
  const icon = (
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} color={isChecked ? 'accent' : 'textMuted'} />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      accessory={icon}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

export function RadioRow({ isChecked, onChange, ...props }: ChoiceRowProps): ReactElement {
  const icon = (
    <Icon
      name={isChecked ? 'radio-button-on' : 'radio-button-off'}
      color={isChecked ? 'accent' : 'textMuted'}
    />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      accessory={icon}
      onPress={() => onChange(true)}
      {...props}
    />
  );
}

export function SwitchRow({ isChecked, onChange, ...props }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  // The whole row is the control; the switch only shows its state.
  const indicator = (
    <View pointerEvents="none" aria-hidden>
      <Switch
        value={isChecked}
        thumbColor={colors.onPrimary}
        trackColor={{ true: colors.accent, false: colors.textMuted }}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      accessory={indicator}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}
