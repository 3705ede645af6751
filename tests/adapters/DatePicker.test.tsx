import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from '@/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test('the date that the platform picker reports is selected', () => {
  const onSelect = jest.fn();
  const date = new Date(2027, 0, 8);
  render(<DatePicker label="From" value={new Date()} onSelect={onSelect} onDismiss={jest.fn()} />);

  DateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, date);

  expect(onSelect).toHaveBeenCalledWith(date);
});
