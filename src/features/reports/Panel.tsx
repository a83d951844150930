import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';

/** Stays mounted while it is hidden, so that a half-filled form keeps its input. */
export function Panel({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  return <Stack style={!isShown && styles.hidden}>{children}</Stack>;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
