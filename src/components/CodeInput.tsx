import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { FieldFrame, type FieldProps } from './form/FieldFrame';
import { Text } from './Text';

const BOX_HEIGHT = 52;

interface CodeBoxesProps {
  code: string;
  length: number;
  activeIndex?: number;
  isInvalid?: boolean;
}

function CodeBoxes({ code, length, activeIndex, isInvalid }: CodeBoxesProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.boxes}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.box, isInvalid && styles.invalidBox, index === activeIndex && styles.activeBox]}
        >
          <Text variant="button" maxScale={1.2} style={styles.character}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface CodeInputProps
  extends
    FieldProps<string>,
    Pick<
      TextInputProps,
      'autoComplete' | 'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
    > {
  length: number;
  isNumeric?: boolean;
  ref?: Ref<TextInput>;
}

/** Drops separators and reads the letter O as zero, as the server does. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[^0-9A-Z]/g, '');
}

/** One invisible text input lies over the boxes, so that pasting, autofill and screen readers work. */
export function CodeInput(props: CodeInputProps): ReactElement {
  const { label, value, onChange, hint, error, length, isNumeric, ...inputProps } = props;
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const code = isNumeric ? text.replace(/\D/g, '') : normalizeCode(text);
    // A whole code that is pasted after the present characters replaces them.
    const isPastedAfterValue = code.length === value.length + length;
    onChange(isPastedAfterValue ? code.slice(-length) : code.slice(0, length));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} hasUnderline={false}>
      <View style={styles.control}>
        <CodeBoxes
          code={value}
          length={length}
          activeIndex={isFocused ? Math.min(value.length, length - 1) : undefined}
          isInvalid={Boolean(error)}
        />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType={isNumeric ? 'number-pad' : 'ascii-capable'}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { marginTop: SPACING.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.accent,
  },
  invalidBox: { borderColor: colors.primaryText },
  activeBox: { borderWidth: 2, borderColor: colors.primaryText },
  character: { fontSize: 22, lineHeight: 28 },
  // iOS delivers no touches to a view whose opacity is below 0.01. The tiny font puts the caret at the
  // end wherever the user taps.
  input: { color: 'transparent', opacity: 0.02, fontSize: 1 },
}));
