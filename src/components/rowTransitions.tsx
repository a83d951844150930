import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { collapseSize, playTransition } from './motion';

/** More new rows than this are a new list, such as after a change of filter, and appear at once. */
const MAX_ENTERING_ROW_COUNT = 3;
const RISE_DISTANCE = 12;
/** The height of a typical row. Measuring every row would slow down each list's first render. */
const GAP_HEIGHT = 60;

/** The space that a removed row leaves before the row that is now at `index`. */
interface RowGap {
  index: number;
  height: Animated.Value;
}

interface RowTransitions {
  insertedKeys: string[];
  gap?: RowGap;
}

function findInsertedKeys(previousKeys: string[], keys: string[]): string[] {
  const insertedCount = keys.length - previousKeys.length;
  if (insertedCount < 1 || insertedCount > MAX_ENTERING_ROW_COUNT) {
    return [];
  }
  const knownKeys = new Set(previousKeys);
  const insertedKeys = keys.filter(key => !knownKeys.has(key));
  return insertedKeys.length === insertedCount ? insertedKeys : [];
}

function createGap(previousKeys: string[], keys: string[]): RowGap | undefined {
  const removedKeys = findInsertedKeys(keys, previousKeys);
  return removedKeys.length === 1
    ? { index: previousKeys.indexOf(removedKeys[0]), height: new Animated.Value(GAP_HEIGHT) }
    : undefined;
}

/**
 * Compares `keys` with those of the previous commit. The gap of a removed row closes with `Animated`, because
 * React Native 0.86 disables `LayoutAnimation` on Android.
 */
export function useRowTransitions(keys: string[]): RowTransitions {
  const previous = useRef<{ keys: string[]; gap?: RowGap }>({ keys });
  const gap = createGap(previous.current.keys, keys) ?? previous.current.gap;
  useLayoutEffect(() => {
    previous.current = { keys, gap };
  });
  useLayoutEffect(() => gap && collapseSize(gap.height), [gap]);
  return { insertedKeys: findInsertedKeys(previous.current.keys, keys), gap };
}

/** Renders `gap` if it lies at `index`. */
export function ClosingGap({ gap, index }: { gap?: RowGap; index: number }): ReactElement | null {
  return gap?.index === index ? <Animated.View style={{ height: gap.height }} /> : null;
}

/** Fades `children` in if it mounts with `isInserted`. Otherwise it adds no view. */
export function EnteringRow({
  isInserted,
  children,
}: {
  isInserted: boolean;
  children: ReactNode;
}): ReactNode {
  const [progress] = useState(() => (isInserted ? new Animated.Value(0) : undefined));
  useLayoutEffect(() => progress && playTransition(progress, 1), [progress]);
  if (!progress) {
    return children;
  }
  const opacity = Animated.subtract(1, progress);
  const translateY = Animated.multiply(progress, RISE_DISTANCE);
  return <Animated.View style={{ opacity, transform: [{ translateY }] }}>{children}</Animated.View>;
}
