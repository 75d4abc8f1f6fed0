import { useState } from 'react';

/** The value or, while a new one loads, the last, so that the screen does not jump. */
export function useLastKnown<Value extends object>(
  value: Value | null,
  loading: boolean,
): Value | null {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? (loading ? last : null);
}
