import { useEffect, useEffectEvent, useState } from 'react';

/** Often enough to follow, and seldom enough that a figure can be read. */
const POLL_INTERVAL_MS = 250;

/** Follows a number that has no change event. */
export function usePolledNumber<Value extends number | null>(readNumber: () => Value): Value {
  const [value, setValue] = useState(readNumber);
  const refreshValue = useEffectEvent(() => setValue(readNumber()));
  useEffect(() => {
    const intervalId = setInterval(() => refreshValue(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return value;
}
