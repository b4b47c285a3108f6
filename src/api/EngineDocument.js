import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import {ErrorCode, rejectOnAbort, throwIfAborted} from '../utils/errors';
import {PARSE_TIMEOUT_MS} from '../utils/limits';

/**
 * A file in the engine. The engine parses it before its first request, and
 * again after each restart.
 */
export default class EngineDocument {
  handle = uniqueId('document-');
  closeController = new AbortController();
  // The connection whose engine has parsed the file.
  connection = null;

  /** @param {{path: string, password?: string, contentHash?: string}} source */
  constructor({engineClient, fileSystem}, source) {
    this.engineClient = engineClient;
    this.fileSystem = fileSystem;
    this.source = source;
  }

  /**
   * Calls an engine method with `params` and this document's `handle`. After an
   * abort of `signal` a running method completes, and its result is dropped.
   */
  sendRequest(method, params, {signal, timeoutMs} = {}) {
    const closeSignal = this.closeController.signal;
    const result = this.engineClient.runTask(async connection => {
      throwIfAborted(signal);
      await this.parseFile(connection);
      throwIfAborted(closeSignal);
      return connection.sendRequest(
        method,
        {...params, handle: this.handle},
        {timeoutMs},
      );
    }, closeSignal);
    return rejectOnAbort(result, signal);
  }

  async parseFile(connection) {
    if (this.connection === connection) {
      return;
    }
    await connection.sendRequest(
      'openDocument',
      {...this.source, handle: this.handle},
      {
        signal: this.closeController.signal,
        timeoutMs: PARSE_TIMEOUT_MS,
        timeoutCode: ErrorCode.DOCUMENT_TOO_COMPLEX,
      },
    );
    this.connection = connection;
  }

  /** Takes the same request as `pdfRasterizer.renderPage`. */
  async renderPage({outputPath, ...params}) {
    const mimeType = outputPath.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const base64 = await this.sendRequest('renderPage', {...params, mimeType});
    await this.fileSystem.writeBase64(outputPath, base64);
  }

  /**
   * Rejects the pending requests with CANCELLED and stops a running parse. It
   * does not wait for the engine, which may be busy with another file.
   */
  close() {
    this.closeController.abort();
    this.engineClient
      .runTask(async connection => {
        if (this.connection === connection) {
          this.connection = null;
          await connection.sendRequest('closeDocument', {handle: this.handle});
        }
      })
      // A failure restarts the engine, which also frees the document.
      .catch(noop);
  }
}
