import {createFormatError} from '../utils/errors';
import {
  createExportFileName,
  getTitleFromFileName,
} from '../utils/files/file_names';
import {getOriginalPath} from '../utils/files/formats';
import {
  assertAnnotationSet,
  parseAnnotationSet,
} from '../utils/package/annotation_set';
import {
  PackagePart,
  assertPartSize,
  findContentEntries,
  findManifestEntry,
} from '../utils/package/entries';
import {
  createManifest,
  getManifestExtras,
  parseManifest,
} from '../utils/package/manifest';
import {withStagingDirectory} from './staging_directory';

const {MANIFEST, ANNOTATIONS, ORIGINAL} = PackagePart;

/** Writes and reads .hopa files. docs/package-format.md has the format. */
export default class PackageArchive {
  constructor(environment) {
    this.environment = environment;
    this.fileSystem = environment.fileSystem;
    this.zipArchive = environment.zipArchive;
  }

  /** Validates like `extractPackage`, so that the package can be imported. */
  async createPackage({document, originalPath, version, outputPath}) {
    assertAnnotationSet(version.annotationSet);
    await withStagingDirectory(this.environment, async directory => {
      const manifest = createManifest(document, version);
      await this.writeJsonPart(directory, MANIFEST, manifest);
      await this.writeJsonPart(directory, ANNOTATIONS, version.annotationSet);
      const originalDirectory = `${directory}/${ORIGINAL.name}`;
      const fileName = createExportFileName(
        getTitleFromFileName(document.originalFileName),
        document.format,
      );
      await this.fileSystem.createDirectory(originalDirectory);
      await this.fileSystem.copyFile(
        originalPath,
        `${originalDirectory}/${fileName}`,
      );
      await this.zipArchive.createArchive(directory, outputPath);
    });
  }

  /**
   * Validates the whole package and extracts it into `outputDirectory`, which
   * the caller removes.
   */
  async extractPackage(packagePath, outputDirectory) {
    const extractPart = (part, entry) =>
      this.extractEntry(packagePath, entry, part, outputDirectory);
    const readPart = async (part, entry) =>
      this.fileSystem.readText((await extractPart(part, entry)).path);

    const entries = await this.zipArchive.listEntries(packagePath);
    const manifestEntry = findManifestEntry(entries);
    const manifest = parseManifest(await readPart(MANIFEST, manifestEntry));
    const {annotationsEntry, originalEntry} = findContentEntries(
      entries,
      manifestEntry,
    );
    const annotationSet = parseAnnotationSet(
      await readPart(ANNOTATIONS, annotationsEntry),
    );

    const originalFile = await extractPart(ORIGINAL, originalEntry);
    const originalPath = getOriginalPath(outputDirectory, manifest.format);
    await this.fileSystem.moveFile(originalFile.path, originalPath);
    await this.assertContentHash(originalPath, manifest.contentHash);
    return {
      manifest,
      originalPath,
      fileSizeBytes: originalFile.sizeBytes,
      version: {
        title: manifest.title,
        annotationSet,
        manifestExtras: getManifestExtras(manifest),
      },
    };
  }

  async writeJsonPart(directory, part, value) {
    const path = `${directory}/${part.name}`;
    await this.fileSystem.writeText(path, JSON.stringify(value));
    const {sizeBytes} = await this.fileSystem.getFileInfo(path);
    assertPartSize(part, sizeBytes);
  }

  /**
   * Platforms differ in how they write backslashes, NFD and CP949 names. So
   * each entry gets a directory of its own, where it is found by listing.
   */
  async extractEntry(packagePath, entry, part, outputDirectory) {
    const directory = `${outputDirectory}/parts/${part.name}`;
    await this.fileSystem.createDirectory(directory);
    await this.zipArchive.extractEntries(packagePath, directory, [entry.path]);
    const file = await this.findOnlyFile(directory);
    // The size in the listing is only what the archive declares.
    assertPartSize(part, file.sizeBytes);
    return file;
  }

  async findOnlyFile(directory) {
    const children = await this.fileSystem.listDirectory(directory);
    if (children.length !== 1) {
      throw createFormatError(
        `directory ${directory} has ${children.length} entries: expected 1`,
      );
    }
    const [child] = children;
    return child.isDirectory ? this.findOnlyFile(child.path) : child;
  }

  async assertContentHash(originalPath, expectedHash) {
    const contentHash = await this.fileSystem.hashFile(originalPath);
    if (contentHash !== expectedHash) {
      throw createFormatError(
        `The original has contentHash ${contentHash}: expected ${expectedHash}`,
      );
    }
  }
}
