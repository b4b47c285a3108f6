// Builds the iOS and Android release bundles, and fails if one has preview code.
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runExpo} from './support/run_command.mjs';

const PLATFORMS = ['ios', 'android'];
const REQUIRED_SOURCE = '/src/platform/create_device_services.js';
const PREVIEW_SOURCE_PATTERN =
  /^\/(dev|e2e|__tests__|node_modules\/(react-dom|react-native-web))\//;

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory) {
  runExpo([
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);
}

function checkBundle(outputDirectory, platform) {
  const {fileMetadata} = readJson(path.join(outputDirectory, 'metadata.json'));
  const {sources} = readJson(
    path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`),
  );
  // This also fails if source paths change to a form that the pattern misses.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  }
  const previewSources = sources.filter(source =>
    PREVIEW_SOURCE_PATTERN.test(source),
  );
  if (previewSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${previewSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from the preview`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'galpi-bundles-'));
try {
  exportBundles(temporaryDirectory);
  PLATFORMS.forEach(platform => checkBundle(temporaryDirectory, platform));
} finally {
  rmSync(temporaryDirectory, {recursive: true, force: true});
}
