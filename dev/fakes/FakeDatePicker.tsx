import { format, parse } from 'date-fns';

import type { DatePickerProps } from '../../src/native/datePicker';

const INPUTS = {
  datetime: {
    type: 'datetime-local',
    label: 'Date and time',
    pattern: "yyyy-MM-dd'T'HH:mm",
  },
  time: { type: 'time', label: 'Time', pattern: 'HH:mm' },
};

export function FakeDatePicker({
  mode = 'datetime',
  isVisible,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  if (!isVisible) {
    return null;
  }
  const { type, label, pattern } = INPUTS[mode];
  return (
    <dialog ref={dialog => dialog?.showModal()} onClose={onCancel}>
      <form
        action={data =>
          onConfirm(parse(String(data.get('time')), pattern, value))
        }
      >
        <input
          required
          type={type}
          name="time"
          aria-label={label}
          defaultValue={format(value, pattern)}
        />{' '}
        <button>OK</button>
      </form>
    </dialog>
  );
}
