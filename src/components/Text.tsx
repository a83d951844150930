import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, type ReactElement, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, TextScaleContext, type TextVariant, TYPOGRAPHY, useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Lowers the variant's limit on large text, for text in a box of fixed size. */
  maxScale?: number;
}

interface FontProps {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

// Memoized, because the renderer skips a style whose identity has not changed.
const getFontStyle = weakMapMemoize((variant: TextVariant, scale: number): TextStyle => {
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  return StyleSheet.create({
    font: {
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      fontVariant: ['lining-nums'],
    },
  }).font;
});
const getColorStyle = weakMapMemoize(
  (color: string, textAlign: TextStyle['textAlign']): TextStyle =>
    StyleSheet.create({ text: { color, textAlign } }).text,
);

/** The font of `variant` at the user's text size, for `Text` and for text inputs. */
export function useFontProps(
  variant: TextVariant,
  maxScale: number = TYPOGRAPHY[variant].maxScale,
): FontProps {
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  return {
    style: getFontStyle(variant, scale),
    maxFontSizeMultiplier: maxScale / scale,
  };
}

function TextView({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const font = useFontProps(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      android_hyphenationFrequency="normal"
      style={[font.style, getColorStyle(colors[color], align), style]}
      {...props}
    />
  );
}

/** Memoized, like the other leaves, because most of them are unchanged when their screen renders. */
export const Text = memo(TextView);
