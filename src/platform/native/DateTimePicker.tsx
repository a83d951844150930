import NativePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../types';

const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Android shows its own dialog; on iOS the picker is a view, which sits in a sheet. */
export function DateTimePicker({
  title,
  mode,
  value,
  onSelect,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, language } = useLocale();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => moment(value, VALUE_PATTERNS[mode]).toDate());
  const selectDate = (selected: Date): void => onSelect(moment(selected).format(VALUE_PATTERNS[mode]));

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={(_event, selected) => selectDate(selected)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => selectDate(date)} />}
    >
      <NativePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, selected) => setDate(selected)}
      />
    </Sheet>
  );
}
