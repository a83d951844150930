import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

export const DURATIONS_MS = { press: 90, exit: 180, transition: 220, enter: 280 } as const;

let isMotionReduced = false;
let isObserving = false;
const listeners = new Set<() => void>();

function updateSetting(isEnabled: boolean): void {
  if (Boolean(isEnabled) !== isMotionReduced) {
    isMotionReduced = !isMotionReduced;
    listeners.forEach(listener => listener());
  }
}

/** All listeners share one native subscription, which lasts as long as the process. */
function subscribeToSetting(listener: () => void): () => void {
  if (!isObserving) {
    isObserving = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}

/** Animates `value` on the UI thread. With reduced motion, it sets `toValue` at once. */
export function animateTo(
  value: Animated.Value,
  toValue: number,
  duration: number,
  easing = Easing.out(Easing.cubic),
): void {
  if (isMotionReduced) {
    value.setValue(toValue);
  } else {
    // An interaction handle would delay the rendering of list rows until the animation ends.
    Animated.timing(value, {
      toValue,
      duration,
      easing,
      useNativeDriver: true,
      isInteraction: false,
    }).start();
  }
}

/** Shrinks a height or width to 0. The native driver cannot animate layout, so this runs in JavaScript. */
export function collapseSize(size: Animated.Value): void {
  if (isMotionReduced) {
    size.setValue(0);
  } else {
    Animated.timing(size, {
      toValue: 0,
      duration: DURATIONS_MS.transition,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
      isInteraction: false,
    }).start();
  }
}

/** Moves `value` from `fromValue` to 0, which is its resting value. */
export function playTransition(value: Animated.Value, fromValue: number): void {
  if (!isMotionReduced) {
    value.setValue(fromValue);
    animateTo(value, 0, DURATIONS_MS.transition);
  }
}
