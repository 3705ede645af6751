import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildPicker = (onSelect = jest.fn()) => (
  <DatePicker label="From" value={new Date()} onSelect={onSelect} onDismiss={jest.fn()} />
);

beforeEach(() => jest.clearAllMocks());

test('the date that the platform picker reports is selected', () => {
  const onSelect = jest.fn();
  const date = new Date(2027, 0, 8);
  render(buildPicker(onSelect));
  const platformPicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;

  platformPicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, date);

  expect(onSelect).toHaveBeenCalledWith(date);
});

test('another render does not open the Android dialog again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
