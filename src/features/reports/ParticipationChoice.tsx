import type { ReactElement } from 'react';

import { FieldError, type FieldProps } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { createStyles, RADIUS, SPACING, tintColor } from '../../theme';

export function ParticipationChoice({
  label,
  value,
  onChange,
  error,
}: FieldProps<boolean | null>): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.container}>
      <Text variant="bodyStrong">{label}</Text>
      <Row role="radiogroup" aria-label={label}>
        {[true, false].map(option => {
          const isChecked = option === value;
          return (
            <Touchable
              key={String(option)}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option)}
              style={[styles.option, isChecked && styles.checked]}
            >
              {isChecked && <Icon name={option ? 'checkmark' : 'close'} size={20} />}
              <Text variant="button" color={isChecked ? 'accent' : 'text'}>
                {t(option ? 'common.yes' : 'common.no')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { padding: 14 },
  option: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  checked: { borderColor: colors.accent, backgroundColor: tintColor(colors.accent) },
}));
