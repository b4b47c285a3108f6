const TICK_INTERVAL_MS = 1000;

/**
 * Like setTimeout, but the time in which the app is suspended does not count:
 * the engine is suspended too. Returns a function that clears the timeout.
 */
export function startActiveTimeout(onTimeout, timeoutMs) {
  let elapsedMs = 0;
  const interval = setInterval(() => {
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs >= timeoutMs) {
      clearInterval(interval);
      onTimeout();
    }
  }, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}
