import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        <Path d="M78 6c6 8 10 12 10 18a10 10 0 0 1-20 0c0-6 4-10 10-18z" fill="#C92A26" />
        <Path d="M78 19c2.6 3.4 4.2 5.2 4.2 7.6a4.2 4.2 0 0 1-8.4 0c0-2.4 1.6-4.2 4.2-7.6z" fill="#FFD9A0" />
        <Path
          d="M20 50c0-7 10-11 22-11 9 0 14 4 22 4 5 0 9-1 12-3h7c-4 15-19 25-39 25-15 0-24-6-24-15zM21 46c-5-9-15-6-13 2 1 5 7 8 14 8M36 47h12M30 74h30M45 74v14M33 88h24"
          stroke={useTheme().colors.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
