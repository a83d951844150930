import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onSelect = jest.fn()) {
  return (
    <DateTimePicker title="Day" mode="date" value="2027-01-11" onSelect={onSelect} onCancel={jest.fn()} />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('does not reopen Android’s dialog when its owner renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports the chosen day to the latest callback', () => {
  const onSelect = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker(onSelect));

  openDialog.mock.calls[0][0].onValueChange!({} as never, new Date(2027, 1, 3));

  expect(onSelect).toHaveBeenCalledWith('2027-02-03');
});

it('dismisses Android’s dialog when it unmounts', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
