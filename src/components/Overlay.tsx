import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../lib/useRequiredContext';
import { DURATIONS_MS, useReducedMotion } from './motion';

interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** False from the unmounting of its `Overlay` until its exit animation has ended. */
  isOpen: boolean;
}

/** A `content` of null closes the overlay. */
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);
const OverlayOpenContext = createContext(true);

function updateEntries(entries: OverlayEntry[], id: string, content: ReactNode): OverlayEntry[] {
  const isOpen = content !== null;
  if (isOpen && !entries.some(entry => entry.id === id)) {
    return [...entries, { id, content, isOpen }];
  }
  return entries.map(entry => (entry.id === id ? { id, content: content ?? entry.content, isOpen } : entry));
}

/**
 * Draws overlays above the navigator. Unlike `Modal`, they stay below toasts, and iOS can present
 * the share sheet or a second overlay while one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setEntries(current => updateEntries(current, id, content));
  }, []);
  const openEntries = entries.filter(entry => entry.isOpen);
  const closingCount = entries.length - openEntries.length;
  const shownEntries = useReducedMotion() ? openEntries : entries;

  useEffect(() => {
    const removeClosedEntries = (): void => setEntries(current => current.filter(entry => entry.isOpen));
    const timer = closingCount > 0 ? setTimeout(removeClosedEntries, DURATIONS_MS.exit) : undefined;
    return () => clearTimeout(timer);
  }, [closingCount]);

  // Without `collapsable={false}`, a change of `aria-hidden` would flatten or unflatten a view. That
  // moves its native children to another parent, which detaches the navigator and drops the focus.
  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} aria-hidden={openEntries.length > 0} style={styles.content}>
        {children}
      </View>
      {shownEntries.map(entry => (
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={entry !== openEntries.at(-1)}
          style={[StyleSheet.absoluteFill, !entry.isOpen && styles.closing]}
        >
          <OverlayOpenContext value={entry.isOpen}>{entry.content}</OverlayOpenContext>
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`, one commit later. */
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

/** False while the surrounding overlay plays its exit animation. */
export function useIsOverlayOpen(): boolean {
  return useContext(OverlayOpenContext);
}

const styles = StyleSheet.create({ content: { flex: 1 }, closing: { pointerEvents: 'none' } });
