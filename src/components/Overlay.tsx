import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../lib/useRequiredContext';

type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws overlays above the navigator. Unlike `Modal`, they stay below toasts, and iOS can present
 * the share sheet or a second overlay while one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays(current => new Map([...new Map(current).set(id, content)].filter(([, node]) => node)));
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <Fragment key={id}>
          <View aria-hidden={index < overlays.size - 1} style={StyleSheet.absoluteFill}>
            {content}
          </View>
        </Fragment>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`. */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const setOverlay = useRequiredContext(OverlayContext, 'OverlayHost');
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    setOverlay(id, <NavigationContext value={navigation}>{children}</NavigationContext>);
  }, [id, setOverlay, navigation, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
