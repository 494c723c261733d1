import { useEffect, useState } from 'react';

/** The latest `value` that has stayed the same for `delayMs`. */
export function useSettledValue<Value>(value: Value, delayMs: number): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return settledValue;
}
