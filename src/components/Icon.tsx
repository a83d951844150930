import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';

import { type ColorName, useTheme } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

function IconView({ name, color = 'accent', size = 22 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(IconView);
