import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';

interface PanelProps {
  isShown: boolean;
  fill?: boolean;
  children: ReactNode;
}

/** Mounts when it is first shown, and then stays mounted, so that a half-filled form keeps its input. */
export function Panel({ isShown, ...props }: PanelProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isShown);
  if (isShown && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? <Stack style={!isShown && styles.hidden} {...props} /> : null;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
