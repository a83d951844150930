import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, View, type ViewProps } from 'react-native';

import { playTransition } from './motion';

/** More new rows than this are a new list, such as after a change of filter, and appear at once. */
const MAX_ENTERING_ROW_COUNT = 3;
const RISE_DISTANCE = 12;

/** Returns the keys that the previous commit did not have. The first render has none. */
export function useInsertedKeys(keys: string[]): string[] {
  const previousKeys = useRef(keys);
  useEffect(() => {
    previousKeys.current = keys;
  });
  const insertedCount = keys.length - previousKeys.current.length;
  if (insertedCount < 1 || insertedCount > MAX_ENTERING_ROW_COUNT) {
    return [];
  }
  const knownKeys = new Set(previousKeys.current);
  const insertedKeys = keys.filter(key => !knownKeys.has(key));
  return insertedKeys.length === insertedCount ? insertedKeys : [];
}

/** A row that fades in if it mounts with `isInserted`. Any other row is a plain view, which is cheaper. */
export function EnteringRow({
  isInserted,
  style,
  ...props
}: ViewProps & { isInserted: boolean }): ReactElement {
  const [progress] = useState(() => (isInserted ? new Animated.Value(0) : undefined));
  useLayoutEffect(() => progress && playTransition(progress, 1), [progress]);
  if (!progress) {
    return <View style={style} {...props} />;
  }
  const opacity = Animated.subtract(1, progress);
  const translateY = Animated.multiply(progress, RISE_DISTANCE);
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...props} />;
}
