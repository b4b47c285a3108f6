/** Below every gesture threshold. Shorter timeouts only schedule work. */
const MIN_DEFERRED_DELAY_MS = 200;

/** Resolves once the input and changes so far are handled and painted. */
export function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Runs in the page. Returns a function that runs the timeouts that became due. */
function deferTimeouts(minDelayMs) {
  const {setTimeout, clearTimeout} = window;
  const dueCallbacks = new Map();
  let isDeferring = true;

  window.setTimeout = (callback, delayMs, ...args) => {
    const timeoutId = setTimeout(() => {
      if (isDeferring && delayMs >= minDelayMs) {
        dueCallbacks.set(timeoutId, () => callback(...args));
      } else {
        callback(...args);
      }
    }, delayMs);
    return timeoutId;
  };
  window.clearTimeout = timeoutId => {
    dueCallbacks.delete(timeoutId);
    clearTimeout(timeoutId);
  };

  return () => {
    isDeferring = false;
    Object.assign(window, {setTimeout, clearTimeout});
    dueCallbacks.forEach(callback => callback());
  };
}

/**
 * Runs `gesture` as if it took no time: a timeout that it starts in the page
 * cannot fire before it ends. A slow machine would otherwise turn a tap into a
 * long press, a stroke into a hold, or a double tap into two taps.
 */
export async function runWithoutTimeouts(page, gesture) {
  const resume = await page.evaluateHandle(
    deferTimeouts,
    MIN_DEFERRED_DELAY_MS,
  );
  await gesture();
  await waitForPaint(page);
  await resume.evaluate(runDueTimeouts => runDueTimeouts());
}
