// Writes the licence notices of the About screen from the installed packages.
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './support/run_command.mjs';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/generated/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

const CATEGORIES = {
  '@rhwp/core': 'engine',
  '@embedpdf/pdfium': 'engine',
  pretendard: 'font',
};

// Dependencies of Expo and React Native that run only while building the app.
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@expo\/(cli|config|devtools|env|fingerprint|image-utils|local-build|metro|prebuild)|@react-native\/(codegen|community-cli|gradle)|babel-|metro-(?!runtime)|hermes-compiler|jest-|yargs$|commander$|tinyglobby$)/;

function readManifest(directory) {
  return JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
}

function findPackageDirectory(name, parentDirectory) {
  return createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/`)
    .map(directory => path.join(directory, name))
    .find(directory => fs.existsSync(directory));
}

/** Joins hard-wrapped lines, so that a paragraph wraps to the screen's width. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\n[\s/]*\n/)
    .map(paragraph =>
      paragraph.replace(/^\/\//gm, '').replace(/\s+/g, ' ').trim(),
    )
    .join('\n\n');
}

function readLicenseSection(directory) {
  const {name, version, license} = readManifest(directory);
  const texts = [directory, path.join(directory, 'dist')]
    .filter(candidate => fs.existsSync(candidate))
    .flatMap(candidate => fs.readdirSync(candidate, {withFileTypes: true}))
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry =>
      fs.readFileSync(path.join(entry.parentPath, entry.name), 'utf8'),
    );
  return {
    title: `${name} ${version}`,
    text: unwrapParagraphs(texts.join('\n\n')) || license,
  };
}

/** The sections of a package and of its dependencies that are not yet listed. */
function collectSections(directory, listedNames) {
  const sections = [readLicenseSection(directory)];
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (!listedNames.has(name) && !BUILD_TOOL_PATTERN.test(name)) {
      listedNames.add(name);
      sections.push(
        ...collectSections(findPackageDirectory(name, directory), listedNames),
      );
    }
  }
  return sections;
}

function getCategory(name) {
  return name.startsWith('@expo-google-fonts/')
    ? 'font'
    : (CATEGORIES[name] ?? 'library');
}

const dependencyNames = Object.keys(
  readManifest(PROJECT_DIRECTORY).dependencies,
);
const listedNames = new Set(dependencyNames);
const notices = dependencyNames.map(name => {
  const directory = findPackageDirectory(name, PROJECT_DIRECTORY);
  return {
    name,
    category: getCategory(name),
    license: readManifest(directory).license,
    sections: collectSections(directory, listedNames),
  };
});

fs.mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
fs.writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
