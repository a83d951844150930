import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';

interface PanelProps {
  isShown: boolean;
  fill?: boolean;
  children: ReactNode;
}

/** Stays mounted while it is hidden, so that a half-filled form keeps its input. */
export function Panel({ isShown, ...props }: PanelProps): ReactElement {
  return <Stack style={!isShown && styles.hidden} {...props} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
