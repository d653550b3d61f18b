import { useState } from 'react';

/** Returns the last non-null `value`, for a closing sheet or while the next result loads. */
export function useLastPresentValue<Value extends { id: string | number }>(
  value: Value | null,
): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value && value.id !== lastValue?.id) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
