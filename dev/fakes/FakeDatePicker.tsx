import { format } from 'date-fns';

import type { DatePickerProps } from '../../src/native/datePicker';

export function FakeDatePicker({
  isVisible,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <dialog ref={dialog => dialog?.showModal()} onClose={onCancel}>
      <form action={data => onConfirm(new Date(String(data.get('time'))))}>
        <input
          required
          type="datetime-local"
          name="time"
          aria-label="Date and time"
          defaultValue={format(value, "yyyy-MM-dd'T'HH:mm")}
        />{' '}
        <button>OK</button>
      </form>
    </dialog>
  );
}
