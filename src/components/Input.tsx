import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type TextVariant, useTheme } from '../theme';
import { useFontProps } from './Text';

const MAX_MULTILINE_HEIGHT = 240;

interface InputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  maxScale?: number;
  ref?: Ref<TextInput>;
}

/** The base of every text input, in the theme's font and colours. */
export function Input({
  variant = 'input',
  maxScale,
  value,
  onChangeText,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const font = useFontProps(variant, maxScale);
  // In an overlay, `value` arrives one commit after the keystroke. `TextInput` would write the stale
  // value to the native view in between, which moves the caret and ends Android's word composition.
  const [typedText, setTypedText] = useState<string>();
  useEffect(() => setTypedText(undefined), [typedText]);

  function changeText(text: string): void {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <TextInput
      value={typedText ?? value}
      onChangeText={changeText}
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        font.style,
        { color: colors.text },
        props.multiline ? styles.multiline : styles.singleLine,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With a line height, iOS draws a single line below the centre and clips its descenders.
  singleLine: { lineHeight: undefined },
  // A native input grows with its text; the limit keeps all of it above the keyboard.
  multiline: { maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
});
