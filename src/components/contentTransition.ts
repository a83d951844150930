import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { playTransition } from './motion';

const SLIDE_DISTANCE = 24;

/** `direction` is 1 if the new content follows the previous one, and -1 if it precedes it. */
type StartTransition = (direction: number) => void;

/** Lets a control in a screen's fixed toolbar animate the content below it. */
export const ContentTransitionContext = createContext<StartTransition | null>(null);

interface ContentTransition {
  startTransition: StartTransition;
  style: Animated.WithAnimatedObject<ViewStyle>;
}

function createContentTransition(): ContentTransition {
  const progress = new Animated.Value(0);
  const inputRange = [-1, 0, 1];
  const translateX = progress.interpolate({ inputRange, outputRange: [-SLIDE_DISTANCE, 0, SLIDE_DISTANCE] });
  return {
    startTransition: direction => playTransition(progress, direction),
    // The new content is legible in its first frame.
    style: {
      opacity: progress.interpolate({ inputRange, outputRange: [0.4, 1, 0.4] }),
      transform: [{ translateX }],
    },
  };
}

export function useContentTransition(): ContentTransition {
  return useState(createContentTransition)[0];
}

/** Returns a function that sets the direction of the transition that the next change of `contentKey` starts. */
export function useTransitionOnChange(contentKey: string | number): (direction: number) => void {
  const startTransition = useContext(ContentTransitionContext);
  const pendingDirection = useRef(0);
  useLayoutEffect(() => {
    if (pendingDirection.current !== 0) {
      startTransition?.(pendingDirection.current);
      pendingDirection.current = 0;
    }
  }, [contentKey, startTransition]);
  return direction => {
    pendingDirection.current = direction;
  };
}
