import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n';
import { toggleItem } from '../../lib/collections';
import { getLocalDate } from '../../lib/dates';
import { usePlatform } from '../../platform/context';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { type Option, OptionSheet } from '../OptionSheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> {
  text: string | undefined;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or dialog. */
function PickerField({
  text,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frame
}: PickerFieldProps): ReactElement {
  const { t } = useLocale();
  const shownText = text ?? t('common.notSet');
  return (
    <FieldFrame {...frame}>
      <Row gap="none">
        <Touchable aria-label={`${frame.label}: ${shownText}`} onPress={onPress} style={styles.picker}>
          <Text variant="input" color={text ? 'text' : 'textMuted'} style={styles.value}>
            {shownText}
          </Text>
          <Icon name={icon} size={20} />
        </Touchable>
        {onClear && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={`${t('common.clear')}: ${frame.label}`}
            onPress={onClear}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

export function SelectField<Value>({
  value,
  onChange,
  options,
  ...frame
}: FieldProps<Value> & { options: Option<Value>[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frame}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateTimeFieldProps extends FieldProps<string | null> {
  mode: 'date' | 'time';
  /** Where the picker starts while the field is empty. */
  initialValue?: string;
  isClearable?: boolean;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  isClearable,
  ...frame
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker, getDeviceSettings } = usePlatform();
  const { formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function selectValue(selected: string): void {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <PickerField
        {...frame}
        text={value && isDate ? formatDate(value, 'full') : (value ?? undefined)}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
        onClear={isClearable && value ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          title={frame.label}
          mode={mode}
          value={
            value ??
            initialValue ??
            (isDate ? getLocalDate(Date.now(), getDeviceSettings().timeZone) : '10:00')
          }
          onSelect={selectValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A few options of which any number can be on. */
export function ChipsField<Value>({
  value,
  onChange,
  options,
  ...frame
}: FieldProps<Value[]> & { options: Option<Value>[] }): ReactElement {
  return (
    <FieldFrame {...frame} hasUnderline={false}>
      <Row wrap gap="none" style={styles.chips}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, paddingVertical: SPACING.sm },
  chips: { columnGap: SPACING.sm },
});
