import isMatch from 'lodash/isMatch';
import noop from 'lodash/noop';
import {action, makeObservable, observable} from 'mobx';
import DocumentSession from '../../api/DocumentSession';

/**
 * A document in the Library. Its own properties are its stored record: see
 * `createDocumentRecord`.
 *
 * It is a MobX class and not a tree node, because launch creates one for every
 * document, and a node takes about ten times as long to create.
 */
export default class Document {
  #environment;
  #removal = null;

  constructor(record, environment) {
    this.#environment = environment;
    Object.assign(this, record);
    makeObservable(this, {
      title: observable,
      pageCount: observable,
      lastOpenedAt: observable,
      lastPageIndex: observable,
      storage: observable,
      syncState: observable,
      isFontNoteDismissed: observable,
      update: action,
    });
  }

  get originalPath() {
    return this.#environment.paths.resolveFileUri(this.fileUri);
  }

  /** @param {{password?: string, isBackground?: boolean}} [options] */
  createSession(options) {
    return new DocumentSession(this.#environment, {
      path: this.originalPath,
      contentHash: this.contentHash,
      ...options,
    });
  }

  /**
   * Applies `fields` at once, then stores the record. It never rejects: the
   * next update writes the whole record again.
   */
  async update(fields) {
    if (isMatch(this, fields)) {
      return;
    }
    Object.assign(this, {updatedAt: new Date().toISOString()}, fields);
    if (!this.#removal) {
      const {documentStorage} = this.#environment;
      await documentStorage.writeRecord({...this}).catch(noop);
    }
  }

  /** Removes the files and the record, which a late `update` cannot restore. */
  async removeFromStorage() {
    this.#removal ??= this.#environment.documentStorage.removeDocument(this.id);
    try {
      await this.#removal;
    } catch (error) {
      this.#removal = null;
      throw error;
    }
  }
}
