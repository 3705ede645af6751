import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/hooks/useRuntime';
import { useColors } from '@/hooks/useTheme';
import { formatDate, formatIsoDate } from '@/lib/format/dates';

import { AppText } from './AppText';
import { ListRow } from './ListRow';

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
  const initialDate = value ?? maximum;
  return (
    <View>
      <ListRow
        title={label}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <AppText variant="label" color="primary">
            {value ? formatDate(value) : 'Choose'}
          </AppText>
        }
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={initialDate ? parseISO(initialDate) : new Date()}
          minimumDate={minimum ? parseISO(minimum) : undefined}
          maximumDate={maximum ? parseISO(maximum) : undefined}
          accentColor={colors.primary}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(formatIsoDate(date));
          }}
        />
      )}
    </View>
  );
}
