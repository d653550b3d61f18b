import DateTimePicker from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker({ value, ...props }: DatePickerProps) {
  return <DateTimePicker mode="datetime" date={value} is24Hour {...props} />;
}
