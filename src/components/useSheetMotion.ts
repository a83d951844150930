import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderHandlers,
  type LayoutChangeEvent,
  PanResponder,
  useWindowDimensions,
} from 'react-native';

import { SPACING } from '../theme';
import { animateTo, DURATIONS_MS, useReducedMotion } from './motion';

const DISMISS_DISTANCE = 80;
/** In points per millisecond. */
const DISMISS_VELOCITY = 0.8;

interface SheetMotion {
  offset: Animated.Value;
  scrimOpacity: Animated.Value;
  panHandlers: GestureResponderHandlers;
  savePanelHeight: (event: LayoutChangeEvent) => void;
}

/** Slides a sheet in and out with `isOpen`, and lets a downward drag call `onDismiss`. */
export function useSheetMotion(isOpen: boolean, onDismiss: () => void): SheetMotion {
  const windowHeight = useWindowDimensions().height;
  const isReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isReduced ? 0 : windowHeight));
  const [scrimOpacity] = useState(() => new Animated.Value(isReduced ? 1 : 0));
  const panelHeight = useRef(windowHeight);
  const [lastDrag, setLastDrag] = useState({ isDismissal: false });
  const dismiss = useEffectEvent(onDismiss);

  // A responder holds the state of the current gesture, so it must outlive renders.
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > SPACING.sm,
      onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) =>
        setLastDrag({ isDismissal: dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY }),
      onPanResponderTerminate: () => setLastDrag({ isDismissal: false }),
    }),
  );

  useEffect(() => {
    if (lastDrag.isDismissal) {
      dismiss();
    }
  }, [lastDrag]);

  // After a drag, this also slides back a sheet that has stayed open.
  useEffect(() => {
    if (isOpen) {
      animateTo(offset, 0, DURATIONS_MS.enter);
      animateTo(scrimOpacity, 1, DURATIONS_MS.enter);
    } else {
      animateTo(offset, panelHeight.current, DURATIONS_MS.exit, Easing.in(Easing.quad));
      animateTo(scrimOpacity, 0, DURATIONS_MS.exit, Easing.linear);
    }
  }, [isOpen, lastDrag, offset, scrimOpacity]);

  function savePanelHeight(event: LayoutChangeEvent): void {
    panelHeight.current = event.nativeEvent.layout.height;
  }

  return { offset, scrimOpacity, panHandlers, savePanelHeight };
}
