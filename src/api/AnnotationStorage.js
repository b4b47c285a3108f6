import {joinVersion, splitVersion} from '../utils/ink/document_version';
import AnnotationDirectory from './AnnotationDirectory';

/** Reads and writes the DocumentVersion in a document's directory. */
export default class AnnotationStorage {
  constructor({fileSystem}) {
    this.fileSystem = fileSystem;
  }

  /** The result remembers what is stored, so its commits write changes only. */
  openDirectory(documentDirectory) {
    return new AnnotationDirectory(
      this.fileSystem,
      `${documentDirectory}/annotations`,
    );
  }

  async readVersion(documentDirectory) {
    const directory = this.openDirectory(documentDirectory);
    return joinVersion(await directory.readContent());
  }

  /** Reads the index only, whatever the number of strokes. */
  async readSummary(documentDirectory) {
    const directory = this.openDirectory(documentDirectory);
    const {header, strokeCount} = await directory.readIndex();
    const {revision, versionVector, updatedAt} = header.annotationSet;
    const {title} = header;
    return {title, revision, versionVector, updatedAt, strokeCount};
  }

  async writeVersion(documentDirectory, version) {
    const directory = this.openDirectory(documentDirectory);
    await this.fileSystem.createDirectory(directory.path);
    await directory.commit(splitVersion(version));
  }
}
