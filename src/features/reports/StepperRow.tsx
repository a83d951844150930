import { type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { type FieldProps, FieldError } from '../../components/form/FieldFrame';
import { parseWholeNumber } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { Input } from '../../components/Input';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useIsLargeText } from '../../theme';

const MAX_DIGIT_COUNT = 4;

interface StepperRowProps extends FieldProps<number | null> {
  maximum: number;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** A whole number that can be stepped or typed. An empty field is null, and shows a muted 0. */
export function StepperRow({
  label,
  hint,
  value,
  onChange,
  error,
  maximum,
  autoFocus,
  ref,
}: StepperRowProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const number = value ?? 0;

  function renderStepButton(direction: 'decrease' | 'increase', target: number): ReactElement {
    const isDisabled = target === number;
    return (
      <Touchable
        aria-label={t(`reports.form.${direction}`, { label })}
        disabled={isDisabled}
        onPress={() => onChange(target)}
        style={styles.button}
      >
        <Icon
          name={direction === 'increase' ? 'add' : 'remove'}
          color={isDisabled ? 'textMuted' : 'accent'}
        />
      </Touchable>
    );
  }

  return (
    <Stack gap="sm" style={styles.container}>
      <Row gap="sm" wrap>
        <Stack gap="none" style={isLargeText ? styles.stackedLabel : styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="secondary" color="textMuted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <Row gap="xs">
          {renderStepButton('decrease', Math.min(Math.max(number - 1, 0), maximum))}
          <Input
            variant="figure"
            ref={ref}
            aria-label={label}
            value={String(value ?? '')}
            placeholder="0"
            onChangeText={text => onChange(parseWholeNumber(text.replace(/\D/g, '')))}
            maxLength={MAX_DIGIT_COUNT}
            keyboardType="number-pad"
            returnKeyType="done"
            autoFocus={autoFocus}
            selectTextOnFocus
            style={[
              styles.input,
              maximum > 999 && styles.fourDigitInput,
              isLargeText && styles.wideInput,
              Boolean(error) && styles.invalid,
            ]}
          />
          {renderStepButton('increase', Math.min(number + 1, maximum))}
        </Row>
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: { width: 60, minHeight: MIN_TOUCH_SIZE, padding: 0, textAlign: 'center' },
  fourDigitInput: { width: 66 },
  wideInput: { width: 104 },
  invalid: { color: colors.primaryText },
}));
