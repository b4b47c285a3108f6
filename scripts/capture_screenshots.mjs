// Usage: npm run screenshots -- <output directory> [Playwright arguments]
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const [directoryArgument, ...playwrightArguments] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: npm run screenshots -- <output directory>');
  process.exit(2);
}

const outputDirectory = path.resolve(directoryArgument);
fs.mkdirSync(outputDirectory, {recursive: true});

const {status} = spawnSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('@playwright/test/cli'),
    'test',
    '--config=e2e/screenshots/playwright.config.js',
    `--output=${path.join(outputDirectory, 'failures')}`,
    ...playwrightArguments,
  ],
  {
    env: {...process.env, GALPI_SCREENSHOT_DIRECTORY: outputDirectory},
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
