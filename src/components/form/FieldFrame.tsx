import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> {
  hasUnderline?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  // Neither VoiceOver nor TalkBack speaks a view because it has the role `alert`.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Row gap="sm" role="alert">
      <Icon name="alert-circle" color="primaryText" size={16} />
      <Stack fill>
        <Text variant="secondary" color="primaryText">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

/** A field's label, underline, and hint or error. */
export function FieldFrame({
  label,
  hint,
  error,
  hasUnderline = true,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.field}>
      <View>
        <Text variant="secondary" color={error ? 'primaryText' : 'textMuted'}>
          {label}
        </Text>
        <View
          style={
            hasUnderline && [
              styles.underline,
              (isFocused || Boolean(error)) && styles.thick,
              Boolean(error) && styles.invalid,
            ]
          }
        >
          {children}
        </View>
      </View>
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { marginTop: SPACING.xs },
  underline: {
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: colors.accent,
  },
  thick: { paddingBottom: 0, borderBottomWidth: 2 },
  invalid: { borderColor: colors.primaryText },
}));
