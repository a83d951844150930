import { useContext, useLayoutEffect, useState } from 'react';
import { Animated, type LayoutRectangle } from 'react-native';

import { ContentTransitionContext } from './contentTransition';
import { playTransition } from './motion';

export interface SegmentMotion {
  highlightOffset: Animated.Value;
  layouts: Map<number, LayoutRectangle>;
  shownIndex?: number;
}

/**
 * Holds the animation state of a `SegmentedControl`. If each segment renders its own `Screen`, the control
 * remounts on every change, so their common parent calls this and passes the result as `motion`.
 */
export function useSegmentMotion(): SegmentMotion {
  return useState(() => ({ highlightOffset: new Animated.Value(0), layouts: new Map() }))[0];
}

/** Slides the highlight and the screen's content when `selectedIndex` changes. */
export function useSegmentTransition(motion: SegmentMotion, selectedIndex: number): void {
  const startContentTransition = useContext(ContentTransitionContext);
  useLayoutEffect(() => {
    const previousIndex = motion.shownIndex ?? selectedIndex;
    motion.shownIndex = selectedIndex;
    if (previousIndex === selectedIndex) {
      return;
    }
    startContentTransition?.(Math.sign(selectedIndex - previousIndex));
    const from = motion.layouts.get(previousIndex);
    const to = motion.layouts.get(selectedIndex);
    // Segments that have wrapped onto different lines change without a slide.
    if (from && to && from.y === to.y) {
      playTransition(motion.highlightOffset, from.x + (from.width - to.width) / 2 - to.x);
    }
  }, [motion, selectedIndex, startContentTransition]);
}
