import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'accent', size = 22 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
