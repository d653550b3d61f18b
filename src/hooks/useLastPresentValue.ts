import { useState } from 'react';

/** Keeps the last value while `value` is null: a sheet's subject as it slides away, or a result while the next loads. */
export function useLastPresentValue<Value extends { id: string | number }>(
  value: Value | null,
): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value && value.id !== lastValue?.id) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
