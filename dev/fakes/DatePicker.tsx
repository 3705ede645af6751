import { parseISO } from 'date-fns/parseISO';

import type { DatePickerProps } from '@/lib/adapters/datePicker';
import { formatIsoDate } from '@/lib/format/dates';

export function DatePicker({ label, value, minimumDate, maximumDate, onSelect }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={`${label} date`}
      defaultValue={formatIsoDate(value)}
      min={minimumDate && formatIsoDate(minimumDate)}
      max={maximumDate && formatIsoDate(maximumDate)}
      onChange={({ target }) => target.value && onSelect(parseISO(target.value))}
      style={{ margin: 14, marginTop: 0, padding: 10, fontSize: 15 }}
    />
  );
}
