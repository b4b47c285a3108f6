// Builds the engine page: engine.zip for devices, and a directory for the preview.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import esbuild from 'esbuild';
import {zipSync} from 'fflate';
import {PROJECT_DIRECTORY} from './support/run_command.mjs';

const ENGINE_DIRECTORY = 'modules/page-renderer/engine';
const ZIP_PATH = 'modules/page-renderer/assets/engine.zip';
const PREVIEW_DIRECTORY = 'dev/public/engine';
const BUILD_INFO_PATH = 'src/generated/engine_build.json';
// Outside the directories that are served or shipped.
const TEMPORARY_PATH = `${ENGINE_DIRECTORY}/build/${process.pid}.tmp`;

const SANS_DIRECTORY = 'node_modules/pretendard/dist/public/static';
const SERIF_DIRECTORY = 'node_modules/@expo-google-fonts/noto-serif-kr';
const ASSET_PATHS = {
  'index.html': `${ENGINE_DIRECTORY}/index.html`,
  'rhwp.wasm': 'node_modules/@rhwp/core/rhwp_bg.wasm',
  'pdfium.wasm': 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm',
  'sans-regular.otf': `${SANS_DIRECTORY}/Pretendard-Regular.otf`,
  'sans-bold.otf': `${SANS_DIRECTORY}/Pretendard-Bold.otf`,
  'pdf-sans.ttf':
    'node_modules/@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  'serif-regular.ttf': `${SERIF_DIRECTORY}/400Regular/NotoSerifKR_400Regular.ttf`,
  'serif-bold.ttf': `${SERIF_DIRECTORY}/700Bold/NotoSerifKR_700Bold.ttf`,
};

/** One classic script, because ES modules on file:// are not reliable. */
async function bundleScript(entryPath) {
  const {outputFiles} = await esbuild.build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    target: ['chrome97', 'safari16.4'],
    define: {'import.meta.url': 'location.href'},
    minify: true,
    write: false,
  });
  return outputFiles[0].contents;
}

function hasContent(filePath, bytes) {
  return fs.existsSync(filePath) && fs.readFileSync(filePath).equals(bytes);
}

/** Replaces the file atomically, since a dev server may be reading it. */
function updateFile(filePath, bytes) {
  if (!hasContent(filePath, bytes)) {
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.mkdirSync(path.dirname(TEMPORARY_PATH), {recursive: true});
    fs.writeFileSync(TEMPORARY_PATH, bytes);
    fs.renameSync(TEMPORARY_PATH, filePath);
  }
}

function createBuildInfo(files) {
  const hash = createHash('sha256');
  Object.values(files).forEach(bytes => hash.update(bytes));
  const {version} = JSON.parse(
    fs.readFileSync('node_modules/@rhwp/core/package.json'),
  );
  return {
    buildHash: hash.digest('hex').slice(0, 16),
    engineVersion: `rhwp ${version}`,
  };
}

process.chdir(PROJECT_DIRECTORY);
const assets = Object.fromEntries(
  Object.entries(ASSET_PATHS).map(([name, source]) => [
    name,
    fs.readFileSync(source),
  ]),
);
const [deviceScript, previewScript] = await Promise.all([
  bundleScript(`${ENGINE_DIRECTORY}/index.js`),
  bundleScript('dev/engine/frame_entry.js'),
]);

const previewFiles = {...assets, 'engine.js': previewScript};
for (const [name, bytes] of Object.entries(previewFiles)) {
  updateFile(`${PREVIEW_DIRECTORY}/${name}`, bytes);
}

// The build info is written last, so it also says which build is in the zip.
const deviceFiles = {...assets, 'engine.js': deviceScript};
const buildInfo = Buffer.from(JSON.stringify(createBuildInfo(deviceFiles)));
if (!fs.existsSync(ZIP_PATH) || !hasContent(BUILD_INFO_PATH, buildInfo)) {
  updateFile(ZIP_PATH, zipSync(deviceFiles));
  updateFile(BUILD_INFO_PATH, buildInfo);
}
