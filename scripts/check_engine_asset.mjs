// Runs the engine.zip that ships in the app from file://, in both browser engines.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {unzipSync} from 'fflate';
import {launchChromium, launchWebKit} from './engine_check/browsers.mjs';
import {bundleForPage} from './support/bundle_for_page.mjs';
import {PROJECT_DIRECTORY} from './support/run_command.mjs';

const SAMPLES = [
  {fileName: 'report.hwp', query: '예산', pageCount: 10, pageIndex: 7},
  {fileName: 'form.hwpx', query: '강좌', pageCount: 1, pageIndex: 0},
  {fileName: 'review.pdf', query: 'budget', pageCount: 6, pageIndex: 1},
];

/** Lays out the engine and the samples as on a device. Returns the page's URL. */
function installFiles(directory) {
  const engineDirectory = path.join(directory, 'engine');
  const files = unzipSync(
    fs.readFileSync('modules/page-renderer/assets/engine.zip'),
  );
  // The only change to the page: a script that stands in for the native bridge.
  files['bridge.js'] = bundleForPage(
    'scripts/engine_check/exercise_engine.js',
    'check',
  );
  files['index.html'] = new TextDecoder()
    .decode(files['index.html'])
    .replace('<body>', '<body><script src="bridge.js"></script>');

  fs.mkdirSync(engineDirectory);
  for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(engineDirectory, name), content);
  }
  fs.cpSync('dev/public/samples', path.join(directory, 'documents'), {
    recursive: true,
  });
  return pathToFileURL(path.join(engineDirectory, 'index.html')).href;
}

async function checkSample(browser, {directory, pageUrl}, sample) {
  const {fileName, query, ...expected} = sample;
  const argument = JSON.stringify({
    path: path.join(directory, 'documents', fileName),
    query,
  });

  await browser.openUrl(pageUrl);
  assert.deepEqual(
    await browser.evaluate(`check.inspectDocument(${argument})`),
    {
      ...expected,
      isMatchDrawn: true,
    },
  );

  await browser.openUrl(`${pageUrl}?lockdown`);
  assert.equal(
    await browser.evaluate(`check.getOpenErrorCode(${argument})`),
    'WEBASSEMBLY_UNAVAILABLE',
  );
}

async function checkBrowser(name, launchBrowser, installation) {
  const browser = await launchBrowser();
  try {
    for (const sample of SAMPLES) {
      await checkSample(browser, installation, sample);
      console.log(`ok ${name} ${sample.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

async function checkEngineAsset() {
  // The name has characters that a file URL must encode.
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'galpi #engine '));
  try {
    const installation = {directory, pageUrl: installFiles(directory)};
    await checkBrowser('Chromium', launchChromium, installation);
    await checkBrowser('WebKitGTK', launchWebKit, installation);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

process.chdir(PROJECT_DIRECTORY);
await checkEngineAsset();
