import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Input } from '../Input';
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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, options.multiline && styles.multiline]}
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

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  multiline: { minHeight: 104 },
});
