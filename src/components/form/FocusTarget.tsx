import { type ReactElement, type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from '../InputScrollView';

interface FocusTargetProps {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A form focuses its first invalid field. This gives a field without a text input a `focus` that scrolls to it. */
export function FocusTarget({ ref, children }: FocusTargetProps): ReactElement {
  const view = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => view.current && scrollToView?.(view.current) }), [
    scrollToView,
  ]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
