import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/adapters/datePicker';

function InlineCalendar({ label, onSelect, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      mode="date"
      display="inline"
      onValueChange={(_, date) => onSelect(date)}
    />
  );
}

/** Opens once. The library's component reopens on each render, which resets the user's choice. */
function CalendarDialog({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_, date) => onSelect(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
