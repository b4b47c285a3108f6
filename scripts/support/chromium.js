const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each new window would load its address bar's pages, for most of a second.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats those that affect a run.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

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
  const args = [
    '--site-per-process',
    `--disable-features=${DISABLED_FEATURES}`,
  ];
  return {executablePath: findChromium(), args};
}

module.exports = {getLaunchOptions};
