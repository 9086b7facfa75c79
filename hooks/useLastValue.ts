import { useState } from 'react';

/** Returns `value`, or its last non-null value, so that a sheet keeps its content while it slides away. */
export function useLastValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
