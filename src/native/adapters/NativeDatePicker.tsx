import { uses24HourClock } from 'react-native-localize';
import DateTimePicker from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker({
  mode = 'datetime',
  value,
  ...props
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      date={value}
      is24Hour={uses24HourClock()}
      {...props}
    />
  );
}
