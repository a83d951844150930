import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLocale } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../types';

const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return moment(value, VALUE_PATTERNS[mode]).toDate();
}

function selectDate({ mode, onSelect }: DateTimePickerProps, date: Date): void {
  onSelect(moment(date).format(VALUE_PATTERNS[mode]));
}

/**
 * The library's component reopens the dialog whenever a callback changes identity, which resets the
 * user's selection on each render. So this opens the dialog once, through the imperative API.
 */
function AndroidDialog(props: DateTimePickerProps): null {
  const { mode } = props;
  const getInitialDate = useEffectEvent(() => parseValue(props));
  const confirmDate = useEffectEvent((date: Date) => selectDate(props, date));
  const cancelDialog = useEffectEvent(props.onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** On iOS the picker is a view, which sits in a sheet. */
function IosSheet(props: DateTimePickerProps): ReactElement {
  const { title, mode, onCancel } = props;
  const { t, language } = useLocale();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(props));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => selectDate(props, date)} />}
    >
      <NativePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, selected) => setDate(selected)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

// The native view has a fixed intrinsic width, and would otherwise sit at the left edge.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
