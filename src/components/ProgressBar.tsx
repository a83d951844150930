import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, useTheme } from '../theme';

/** Decorative: the text beside it states the value. `fraction` runs from 0 to 1. */
export function ProgressBar({
  fraction,
  color = 'success',
}: {
  fraction: number;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  fill: { height: 6 },
}));
