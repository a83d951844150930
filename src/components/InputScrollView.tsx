import { createContext, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = 36;

interface VerticalExtent {
  top: number;
  height: number;
}

/** Returns how far to scroll down so that `input` ends inside `viewport`, without hiding its top. */
export function getRevealDistance(input: VerticalExtent, viewport: VerticalExtent): number {
  const overflow = input.top + input.height + INPUT_MARGIN - (viewport.top + viewport.height);
  return Math.max(Math.min(overflow, input.top - viewport.top), 0);
}

/** Scrolls the surrounding `InputScrollView` so that `view` is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface InputScrollViewProps extends ScrollViewProps {
  /** A change scrolls back to the top. */
  scrollKey?: string;
}

/** Keeps the focused input in view when the keyboard shrinks the viewport or the input grows. */
export function InputScrollView({ scrollKey, children, ...props }: InputScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const hasFocusedInput = useRef(false);

  function revealFocusedInput(): void {
    const input = hasFocusedInput.current && Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input) {
      return;
    }
    scrollView.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      input.measureInWindow((_inputX, top, _inputWidth, height) => {
        const distance = getRevealDistance({ top, height }, { top: viewportTop, height: viewportHeight });
        if (distance > 0) {
          scrollView.current?.scrollTo({ y: scrollOffset.current + distance });
        }
      });
    });
  }

  const scrollToView = useCallback((view: View) => {
    // With the keyboard open, the next layout would scroll back to the focused input.
    Keyboard.dismiss();
    scrollView.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop) => {
      view.measureInWindow((_viewX, top) => {
        scrollView.current?.scrollTo({ y: scrollOffset.current + top - viewportTop });
      });
    });
  }, []);

  useEffect(() => {
    if (scrollOffset.current > 0) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollKey]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      // Focus events bubble from the inputs inside.
      onFocus={() => {
        hasFocusedInput.current = true;
        revealFocusedInput();
      }}
      onBlur={() => {
        hasFocusedInput.current = false;
      }}
      onLayout={revealFocusedInput}
      onContentSizeChange={revealFocusedInput}
      {...props}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}
