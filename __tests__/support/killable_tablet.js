import mapValues from 'lodash/mapValues';
import {launchTablet} from './tablet';

const IO_SERVICE_NAMES = [
  'fileSystem',
  'keyValueStore',
  'zipArchive',
  'cloudDrive',
];

/**
 * Launches a tablet whose process can end between any two I/O calls. No later
 * call starts or returns, so no `catch` or `finally` cleans up.
 */
export async function launchKillableTablet(services) {
  let remainingCallCount = Infinity;
  let reportKill;

  const wrapMember = member =>
    typeof member !== 'function'
      ? member
      : (...parameters) => {
          remainingCallCount -= 1;
          if (remainingCallCount >= 0) {
            return member(...parameters);
          }
          reportKill(true);
          return new Promise(() => {});
        };
  const wrappedServices = IO_SERVICE_NAMES.map(name => [
    name,
    mapValues(services[name], wrapMember),
  ]);
  const tablet = await launchTablet({
    ...services,
    ...Object.fromEntries(wrappedServices),
  });

  /** Ends the app after `callCount` calls or after `task`, and launches it again. */
  async function killDuring(task, callCount) {
    const kill = new Promise(resolve => {
      reportKill = resolve;
    });
    remainingCallCount = callCount;
    const wasInterrupted = await Promise.race([kill, task().then(() => false)]);
    remainingCallCount = 0;
    tablet.stop();
    // The calls that had started finish first.
    await new Promise(setImmediate);
    return {wasInterrupted, tablet: await launchKillableTablet(services)};
  }

  return {...tablet, services, killDuring};
}
