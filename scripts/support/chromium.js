const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

/** Playwright's launch options for the installed Chromium. */
function getLaunchOptions() {
  // Site isolation gives the engine's iframe its own process, as in a window.
  return {executablePath: findChromium(), args: ['--site-per-process']};
}

module.exports = {getLaunchOptions};
