import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

interface DayMarkerProps {
  /** "none" only reserves the marker's height. */
  shape: 'none' | 'dot' | 'bar';
  isSelected?: boolean;
}

/** A dot marks a day with shifts, and a bar one with a shift of the viewer's. */
export function DayMarker({ shape, isSelected }: DayMarkerProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.onPrimary : colors.accent;
  return <View style={[styles.marker, styles[shape], { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  marker: { height: 4, marginTop: 2, borderRadius: 2 },
  none: { width: 0 },
  dot: { width: 4 },
  bar: { width: 16 },
});
