import chunk from 'lodash/chunk';
import {hasSameItems} from '../utils/collections';
import {AppError, ErrorCode} from '../utils/errors';
import {decodeStroke, encodeStroke} from '../utils/ink/stroke_encoding';

/** Every later release must read this layout. See docs/storage.md. */
const STORAGE_VERSION = 1;

/** Bounds what one more stroke rewrites on a densely written page. */
const MAX_STROKES_PER_FILE = 100;

const INDEX_NAME_PATTERN = /^index-(\d+)\.json$/;
const UNCOMMITTED_INDEX_NAME = 'index.tmp';

function getIndexName(generation) {
  return `index-${generation}.json`;
}

/** Returns 0 when `fileNames` has no committed index. */
function findLatestGeneration(fileNames) {
  return fileNames.reduce(
    (latest, name) =>
      Math.max(latest, Number(INDEX_NAME_PATTERN.exec(name)?.[1] ?? 0)),
    0,
  );
}

function countStrokes(files) {
  return files.reduce((count, file) => count + file.strokes.length, 0);
}

function isIndex(value) {
  return Boolean(value?.header?.annotationSet) && Array.isArray(value.files);
}

function isStrokeList(value) {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every(stroke => Array.isArray(stroke?.points))
  );
}

/** @returns {Map<number, {strokes: object[], files: object[]}>} */
function groupFilesByPage(files) {
  const storedPages = new Map();
  for (const file of files) {
    const {pageIndex} = file.strokes[0];
    const page = storedPages.get(pageIndex) ?? {strokes: [], files: []};
    storedPages.set(pageIndex, {
      strokes: page.strokes.concat(file.strokes),
      files: [...page.files, file],
    });
  }
  return storedPages;
}

/**
 * Assigns the strokes of `pages` to files. Strokes and their arrays are
 * immutable, so identity tells which of `storedPages`' files are still current.
 */
function planFiles(pages, storedPages, generation) {
  const plan = {storedPages: new Map(), files: [], newFiles: []};

  function planFile(strokes, storedFile) {
    if (storedFile && hasSameItems(storedFile.strokes, strokes)) {
      return storedFile;
    }
    const name = `strokes-${generation}-${plan.newFiles.length}.json`;
    const file = {name, strokes};
    plan.newFiles.push(file);
    return file;
  }

  function planPage(strokes, storedPage) {
    if (storedPage?.strokes === strokes) {
      return storedPage;
    }
    const files = chunk(strokes, MAX_STROKES_PER_FILE).map((part, index) =>
      planFile(part, storedPage?.files[index]),
    );
    return {strokes, files};
  }

  pages.forEach((strokes, pageIndex) => {
    const page = planPage(strokes, storedPages.get(pageIndex));
    plan.storedPages.set(pageIndex, page);
    plan.files.push(...page.files);
  });
  return plan;
}

/**
 * The `annotations` directory of one document. Its content is `{header, pages}`
 * (see `splitVersion`). The caller runs one operation at a time.
 */
export default class AnnotationDirectory {
  constructor(fileSystem, path) {
    this.fileSystem = fileSystem;
    this.path = path;
    this.storedPages = new Map();
    // `{fileNames, generation}`, or null when the directory must be listed.
    this.listing = null;
  }

  /** @returns {Promise<{header: object, strokeCount: number, files: string[]}>} */
  async readIndex() {
    this.listing = await this.listFiles().catch(error => {
      throw this.createReadError(error.message);
    });
    const name = getIndexName(this.listing.generation);
    const index = await this.readJson(name);
    if (index?.storageVersion > STORAGE_VERSION) {
      throw new AppError(
        ErrorCode.UPDATE_REQUIRED,
        `storageVersion ${index.storageVersion} of ${this.path} is above ${STORAGE_VERSION}`,
      );
    }
    if (!isIndex(index)) {
      throw this.createReadError(`${name} is not an index`);
    }
    return index;
  }

  async readContent() {
    const index = await this.readIndex();
    const files = await Promise.all(
      index.files.map(name => this.readStrokeFile(name)),
    );
    if (countStrokes(files) !== index.strokeCount) {
      throw this.createReadError(
        `strokeCount is ${countStrokes(files)}, expected ${index.strokeCount}`,
      );
    }
    this.storedPages = groupFilesByPage(files);
    const pages = new Map();
    this.storedPages.forEach(({strokes}, pageIndex) =>
      pages.set(pageIndex, strokes),
    );
    return {header: index.header, pages};
  }

  /**
   * Writes the strokes that changed to new files, then commits them by renaming
   * the new index. No file that a committed index names is written again.
   */
  async commit({header, pages}) {
    const listing = this.listing ?? (await this.listFiles());
    // A failed attempt may leave files behind, or even a committed index.
    this.listing = null;
    const generation = listing.generation + 1;
    const plan = planFiles(pages, this.storedPages, generation);
    const files = plan.files.map(file => file.name);

    for (const {name, strokes} of plan.newFiles) {
      await this.writeJson(name, strokes.map(encodeStroke));
    }
    await this.writeJson(UNCOMMITTED_INDEX_NAME, {
      storageVersion: STORAGE_VERSION,
      header,
      strokeCount: countStrokes(plan.files),
      files,
    });
    await this.fileSystem.moveFile(
      this.getPath(UNCOMMITTED_INDEX_NAME),
      this.getPath(getIndexName(generation)),
    );

    this.storedPages = plan.storedPages;
    this.listing = {
      fileNames: [getIndexName(generation), ...files],
      generation,
    };
    await this.removeUnusedFiles(listing.fileNames);
  }

  /** A file that cannot be removed now is found by a later listing. */
  removeUnusedFiles(previousFileNames) {
    const usedNames = new Set(this.listing.fileNames);
    return Promise.allSettled(
      previousFileNames
        .filter(name => !usedNames.has(name))
        .map(name => this.fileSystem.remove(this.getPath(name))),
    );
  }

  async listFiles() {
    const entries = await this.fileSystem.listDirectory(this.path);
    const fileNames = entries.map(entry => entry.name);
    return {fileNames, generation: findLatestGeneration(fileNames)};
  }

  async readStrokeFile(name) {
    const strokes = await this.readJson(name);
    if (!isStrokeList(strokes)) {
      throw this.createReadError(`${name} is not a list of strokes`);
    }
    return {name, strokes: strokes.map(decodeStroke)};
  }

  async readJson(name) {
    try {
      return JSON.parse(await this.fileSystem.readText(this.getPath(name)));
    } catch (error) {
      throw this.createReadError(`${name}: ${error.message}`);
    }
  }

  writeJson(name, value) {
    return this.fileSystem.writeText(this.getPath(name), JSON.stringify(value));
  }

  getPath(name) {
    return `${this.path}/${name}`;
  }

  createReadError(reason) {
    return new AppError(
      ErrorCode.ANNOTATIONS_UNREADABLE,
      `Cannot read the annotations in ${this.path}: ${reason}`,
    );
  }
}
