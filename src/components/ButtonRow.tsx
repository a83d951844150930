import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../theme';
import { Row, Stack } from './Stack';

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsLargeText()) {
    return <Stack gap="sm">{children}</Stack>;
  }
  return <Row wrap>{Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}</Row>;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
