import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

const SIZE = 74;
const STROKE_WIDTH = 8;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Decorative: the text beside it states the value. It rounds down, so that 100% means everyone. */
export function ProgressRing({ count, totalCount }: { count: number; totalCount: number }): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.floor((count * 100) / Math.max(totalCount, 1));
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.surfaceRaised} />
          {percentage > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="button" maxScale={1.2}>
        {percentage}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
