import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';

import { animateTo, DURATIONS_MS } from '../../components/motion';
import { SPACING } from '../../theme';

const START_DISTANCE = 16;
const SWIPE_DISTANCE = 56;

interface SwipeAreaProps {
  /** `step` is 1 for a swipe to the left. It must keep its identity during a gesture. */
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, and leaves taps and vertical scrolling to the views around it. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const responder = useMemo(() => {
    function slideBack(): void {
      animateTo(offset, 0, DURATIONS_MS.transition);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => offset.setValue(dx / 2),
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_event, { dx }) {
        if (Math.abs(dx) > SWIPE_DISTANCE) {
          onSwipe(dx < 0 ? 1 : -1);
          // The new content enters from the opposite side.
          offset.setValue(-dx / 2);
        }
        slideBack();
      },
    });
  }, [offset, onSwipe]);

  return (
    <Animated.View {...responder.panHandlers} style={[styles.area, { transform: [{ translateX: offset }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, gap: SPACING.md } });
