import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useAdapters } from '@/hooks/useRuntime';
import { useColors } from '@/hooks/useTheme';
import { formatDate, formatIsoDate } from '@/lib/format/dates';

import { AppText } from './AppText';
import { ListRow } from './ListRow';

/** iOS shows a calendar that reports each change, a turn of its month wheel included. */
const IS_PICKER_INLINE = Platform.OS === 'ios';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps {
  label: string;
  value?: string;
  minimum?: string;
  maximum?: string;
  onChange(value: string): void;
}

/** A row of a CardGroup that opens the platform's date picker. */
export function DateField({ label, value, minimum, maximum, onChange }: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const initialDate = value ?? maximum ?? formatIsoDate(new Date());

  function togglePicker() {
    // The calendar reports no tap on the day that it already shows as selected.
    if (IS_PICKER_INLINE && !value) onChange(initialDate);
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        title={label}
        onPress={togglePicker}
        trailing={
          <AppText variant="label" color="primary">
            {value ? formatDate(value) : 'Choose'}
          </AppText>
        }
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={parseISO(initialDate)}
          minimumDate={minimum ? parseISO(minimum) : undefined}
          maximumDate={maximum ? parseISO(maximum) : undefined}
          accentColor={colors.primary}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(IS_PICKER_INLINE);
            onChange(formatIsoDate(date));
          }}
        />
      )}
    </View>
  );
}
