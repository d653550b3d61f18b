/** Picks a date and a time, in the phone's zone. */
export type DatePickerProps = {
  isVisible: boolean;
  value: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};
