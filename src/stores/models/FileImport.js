import noop from 'lodash/noop';
import {getEnv} from 'mobx-state-tree';
import DocumentConnection from '../../api/DocumentConnection';
import {stageSourceFile} from '../../api/stage_source_file';
import i18n from '../../locales';
import {
  ErrorCode,
  getErrorCode,
  rejectOnAbort,
  throwIfAborted,
} from '../../utils/errors';
import {
  createUniqueTitle,
  getTitleFromFileName,
  normalizeTitle,
} from '../../utils/files/file_names';
import {
  createEmptyVersion,
  reassignVersion,
} from '../../utils/ink/document_version';
import {sortDocuments} from '../../utils/library/document_list';
import {hasSameAnnotations} from '../../utils/sync/content';
import {DuplicateChoice, ImportPromptType} from '../enums/import';

/** The import of one file: stage, look for a duplicate, parse, then add. */
export default class FileImport {
  // Open until `releaseResources`, so that no background work takes the engine
  // before a Reader has reused the parse.
  #connection = null;
  #coverWrite = null;

  /**
   * @param {object} options
   * @param {boolean} options.shouldAwaitCover Without the wait, the engine lays
   *   out page 1 for the cover while the app mounts the Reader.
   * @param {(prompt: object) => Promise<string>} options.requestAnswer Rejects
   *   with CANCELLED when the user dismisses the prompt.
   */
  constructor(root, {sourceFile, signal, shouldAwaitCover, requestAnswer}) {
    this.root = root;
    this.environment = getEnv(root);
    this.sourceFile = sourceFile;
    this.signal = signal;
    this.shouldAwaitCover = shouldAwaitCover;
    this.requestAnswer = requestAnswer;
    const {device, paths} = this.environment;
    this.directory = `${paths.stagingDirectory}/${device.createUuid()}`;
  }

  /** @returns {Promise<{document, isExisting: boolean, password?: string}>} */
  async importFile() {
    const {environment, sourceFile, directory, signal} = this;
    throwIfAborted(signal);
    const file = await stageSourceFile(environment, {
      sourceFile,
      directory,
      signal,
    });
    throwIfAborted(signal);
    const copies = this.root.library.getDocumentsByHash(file.contentHash);
    const existingDocument = await this.#chooseExistingDocument(file, copies);
    if (existingDocument) {
      const {documentStorage} = environment;
      await documentStorage.repairOriginal(existingDocument, file.originalPath);
      return {document: existingDocument, isExisting: true};
    }
    const usedTitles = copies.map(copy => copy.title);
    const title = createUniqueTitle(this.#getTitle(file), usedTitles);
    try {
      const {pageCount, password} = await this.#parseFile(file);
      throwIfAborted(signal);
      const isPasswordProtected = password !== undefined;
      const fields = {...file, pageCount, isPasswordProtected};
      const document = await this.#addDocument(fields, title);
      return {document, isExisting: false, password};
    } catch (error) {
      await this.root.library.removeUnusedCache(file.contentHash);
      throw error;
    }
  }

  /** Never rejects: the next launch empties the staging directory. */
  async releaseResources() {
    await this.#coverWrite;
    await Promise.allSettled([
      this.#connection?.close(),
      this.environment.fileSystem.remove(this.directory),
      this.sourceFile.release(),
    ]);
  }

  #getTitle({version}) {
    return (
      normalizeTitle(version?.title ?? '') ||
      getTitleFromFileName(this.sourceFile.name) ||
      i18n.t('library.untitled')
    );
  }

  /** Returns the copy to open instead of importing `file`, or null. */
  async #chooseExistingDocument({version}, copies) {
    if (copies.length === 0) {
      return null;
    }
    const recentCopies = sortDocuments(copies, 'recent');
    const equalCopy = version
      ? await this.#findCopyWithAnnotations(recentCopies, version.annotationSet)
      : recentCopies[0];
    const document = equalCopy ?? recentCopies[0];
    const choice = await this.requestAnswer({
      type: ImportPromptType.DUPLICATE,
      title: document.title,
      hasDifferentAnnotations: !equalCopy,
    });
    // Sync can remove the document while the prompt is open.
    const isListed = this.root.library.documents.has(document.id);
    return choice === DuplicateChoice.OPEN_EXISTING && isListed
      ? document
      : null;
  }

  async #findCopyWithAnnotations(copies, annotationSet) {
    for (const copy of copies) {
      // Unreadable annotations count as different: a package is their backup.
      const version = await this.root.annotations
        .readVersion(copy.id, {allowUnsaved: true})
        .catch(() => null);
      if (version && hasSameAnnotations(version.annotationSet, annotationSet)) {
        return copy;
      }
    }
    return null;
  }

  async #parseFile(file) {
    const {openDocument, password} = await this.#openFile(file);
    if (password === undefined) {
      this.environment.tileCache.allowDocument(file.contentHash);
      // A first page that fails to render does not make the others useless.
      this.#coverWrite = this.environment.coverStorage
        .saveCover(openDocument, file.contentHash)
        .catch(noop);
    }
    if (this.shouldAwaitCover) {
      await this.#coverWrite;
    }
    return {pageCount: openDocument.pageCount, password};
  }

  /** Asks for a password until the file opens or the user cancels. */
  async #openFile(file, password) {
    const source = {
      path: file.originalPath,
      contentHash: file.contentHash,
      password,
    };
    await this.#connection?.close();
    this.#connection = new DocumentConnection(
      this.environment.pageRenderer,
      source,
    );
    try {
      const opening = this.#connection.open();
      return {
        openDocument: await rejectOnAbort(opening, this.signal),
        password,
      };
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.PASSWORD_REQUIRED) {
        throw error;
      }
    }
    throwIfAborted(this.signal);
    const nextPassword = await this.requestAnswer({
      type: ImportPromptType.PASSWORD,
      title: this.#getTitle(file),
      isIncorrect: password !== undefined,
    });
    return this.#openFile(file, nextPassword);
  }

  /** Every import gets a new id, so that an earlier delete cannot sync onto it. */
  #addDocument(fields, title) {
    const {library, settings} = this.root;
    const id = this.environment.device.createUuid();
    const version = fields.version
      ? {...reassignVersion(fields.version, id), title}
      : createEmptyVersion({
          documentId: id,
          title,
          deviceId: settings.deviceId,
        });
    return library.addDocument({...fields, id, version});
  }
}
