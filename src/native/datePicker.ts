/** Picks a date and a time, in the phone's zone. */
export type DatePickerProps = {
  /** `datetime` by default. With `time`, only the hour and minute of a value count. */
  mode?: 'datetime' | 'time';
  isVisible: boolean;
  value: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};
