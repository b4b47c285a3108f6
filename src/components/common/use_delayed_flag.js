import {useEffect, useState} from 'react';

// Work that ends sooner feels immediate, and its dialog would only flash.
const DELAY_MS = 400;

/** Returns true once `isSet` has been true for DELAY_MS. */
export function useDelayedFlag(isSet) {
  const [hasElapsed, setElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return undefined;
    }
    const timer = setTimeout(() => setElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [isSet]);

  return isSet && hasElapsed;
}
