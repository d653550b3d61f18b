import { useState } from 'react';

/** Keeps a sheet's subject while the sheet slides away, after the caller has cleared it. */
export function useLastPresentValue<Value extends { id: string }>(
  value: Value | null,
): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value && value.id !== lastValue?.id) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
