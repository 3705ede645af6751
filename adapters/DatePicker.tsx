import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/adapters/datePicker';

export function DatePicker({ label, onSelect, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_, date) => onSelect(date)}
    />
  );
}
