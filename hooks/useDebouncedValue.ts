import { useEffect, useState } from 'react';

/** The latest `value` that has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}
