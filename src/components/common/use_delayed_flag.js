import {useEffect, useState} from 'react';

// Work that ends sooner feels immediate, and its dialog would only flash.
const DEFAULT_DELAY_MS = 400;

/** Returns true once `isSet` has been true for `delayMs`. */
export function useDelayedFlag(isSet, delayMs = DEFAULT_DELAY_MS) {
  const [hasElapsed, setElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return undefined;
    }
    const timer = setTimeout(() => setElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasElapsed;
}
