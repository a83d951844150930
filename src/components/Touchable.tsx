import { type ReactElement, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { animateTo, DURATIONS_MS } from './motion';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims while it is pressed. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while it is pressed. It costs more to mount than `Touchable`, so rows do not use it. */
export function ScalingTouchable({
  style,
  ...props
}: Omit<TouchableProps, 'pressedStyle' | 'onPressIn' | 'onPressOut'>): ReactElement {
  const [{ progress, animatedStyle }] = useState(createPressAnimation);
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateTo(progress, 1, DURATIONS_MS.press)}
      onPressOut={() => animateTo(progress, 0, DURATIONS_MS.exit)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}

function createPressAnimation(): {
  progress: Animated.Value;
  animatedStyle: Animated.WithAnimatedObject<ViewStyle>;
} {
  const progress = new Animated.Value(0);
  const interpolateTo = (pressedValue: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return {
    progress,
    animatedStyle: { opacity: interpolateTo(0.75), transform: [{ scale: interpolateTo(0.97) }] },
  };
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
