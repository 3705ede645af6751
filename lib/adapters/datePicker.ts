/** A picker that is open while it is mounted: a dialog on Android, a calendar on iOS. */
export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}
