import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

/** Memoized, because the renderer skips a style whose identity has not changed. */
const getLayoutStyle = weakMapMemoize(
  (
    flexDirection: 'column' | 'row',
    gap: StackProps['gap'] = 'md',
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    fill?: boolean,
    wrap?: boolean,
  ): ViewStyle =>
    StyleSheet.create({
      layout: {
        flexDirection,
        gap: gap === 'none' ? undefined : SPACING[gap],
        alignItems,
        justifyContent,
        flex: fill ? 1 : undefined,
        flexWrap: wrap ? 'wrap' : undefined,
      },
    }).layout,
);

/** Lays its children out from top to bottom. */
export function Stack({ gap, align, justify, fill, wrap, style, ...props }: StackProps): ReactElement {
  return <View style={[getLayoutStyle('column', gap, align, justify, fill, wrap), style]} {...props} />;
}

/** Lays its children out side by side, centred vertically. */
export function Row({
  gap,
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  return <View style={[getLayoutStyle('row', gap, align, justify, fill, wrap), style]} {...props} />;
}
