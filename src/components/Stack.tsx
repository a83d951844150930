import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

/** Lays its children out from top to bottom. */
export function Stack({ gap = 'md', align, justify, fill, wrap, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? undefined : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

/** Lays its children out side by side, centred vertically. */
export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Stack align={align} style={[ROW_STYLE, style]} {...props} />;
}
