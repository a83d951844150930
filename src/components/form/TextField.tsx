import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { useFontProps } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'onSubmitEditing'
> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  ...options
}: FieldProps<string> & InputOptions): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const font = useFontProps('input');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        {...font}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[font.style, styles.input, options.multiline && styles.multiline]}
        {...options}
      />
    </FieldFrame>
  );
}

/** An empty field is null, and text that is not a whole number is NaN. */
export function parseWholeNumber(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export function NumberField({
  value,
  onChange,
  ...props
}: FieldProps<number | null> & InputOptions): ReactElement {
  const [typedText, setTypedText] = useState('');
  // The typed text stays as it is until something else changes the value.
  const text = Object.is(parseWholeNumber(typedText), value) ? typedText : String(value ?? '');

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseWholeNumber(newText));
  }

  return <TextField keyboardType="number-pad" value={text} onChange={changeText} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: SPACING.sm, color: colors.text },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
