import noop from 'lodash/noop';
import {
  createCancellation,
  rejectOnAbort,
  throwIfAborted,
} from '../utils/errors';
import RenderQueue, {RenderPriority} from './RenderQueue';

/** The connections that share each PageRenderer, and so one engine. */
const connectionsByRenderer = new WeakMap();

function getConnections(pageRenderer) {
  if (!connectionsByRenderer.has(pageRenderer)) {
    connectionsByRenderer.set(pageRenderer, new Set());
  }
  return connectionsByRenderer.get(pageRenderer);
}

/**
 * A session's access to the renderer. It opens the document for the first task
 * and queues the tasks. The engine is synchronous, so a background connection
 * does no work while a foreground one exists.
 */
export default class DocumentConnection {
  queue = new RenderQueue();
  // The platform draws on its own thread, so a PDF's text waits for no image.
  textQueue = new RenderQueue();
  abortController = new AbortController();
  opening = null;
  isClosed = false;
  /** Set by the session once it has them, for the next open. */
  pageSizes = null;

  constructor(pageRenderer, {path, contentHash, password, isBackground}) {
    this.pageRenderer = pageRenderer;
    this.source = {path, contentHash, password};
    this.isBackground = Boolean(isBackground);
    this.closed = new Promise(resolve => {
      this.resolveClosed = resolve;
    });
    this.connections = getConnections(pageRenderer).add(this);
    if (!isBackground) {
      this.interruptBackgroundWork();
    }
  }

  /** Queues `run(openDocument)`. RenderQueue.enqueue describes the options. */
  async runTask({run, ...request}) {
    throwIfAborted(request.signal);
    const {abortController} = this;
    const openDocument = await rejectOnAbort(this.open(), request.signal);
    throwIfAborted(abortController.signal);
    const isIndependent =
      request.priority === RenderPriority.TEXT && !openDocument.isDrawnByEngine;
    const queue = isIndependent ? this.textQueue : this.queue;
    return queue.enqueue({...request, run: () => run(openDocument)});
  }

  /** Opens the document once. After a failure, the next call tries again. */
  async open() {
    if (this.isClosed) {
      throw createCancellation();
    }
    this.opening ??= this.startOpening();
    const {opening} = this;
    try {
      return await opening.cancellableResult;
    } catch (error) {
      if (this.opening === opening) {
        this.opening = null;
      }
      throw error;
    }
  }

  async close() {
    this.isClosed = true;
    await this.releaseDocument();
    this.connections.delete(this);
    this.resolveClosed();
  }

  /** All tasks await `cancellableResult`, so they share one abort listener. */
  startOpening() {
    const {signal} = this.abortController;
    const result = this.openWhenAllowed(signal);
    return {result, cancellableResult: rejectOnAbort(result, signal)};
  }

  async openWhenAllowed(signal) {
    while (this.isBackground && this.findForegroundConnection()) {
      await rejectOnAbort(this.findForegroundConnection().closed, signal);
    }
    const {path, contentHash, password} = this.source;
    return this.pageRenderer.open(path, password, {
      contentHash,
      pageSizes: this.pageSizes,
      signal,
    });
  }

  findForegroundConnection() {
    return [...this.connections].find(({isBackground}) => !isBackground);
  }

  interruptBackgroundWork() {
    [...this.connections]
      .filter(({isBackground}) => isBackground)
      .forEach(connection => connection.releaseDocument());
  }

  /** Cancels all work and closes the document. A later task opens it again. */
  async releaseDocument() {
    const {queue, textQueue, abortController, opening} = this;
    this.queue = new RenderQueue();
    this.textQueue = new RenderQueue();
    this.abortController = new AbortController();
    this.opening = null;
    abortController.abort();
    await Promise.all([
      queue.cancelAll(),
      textQueue.cancelAll(),
      // The tasks have already reported a failed or cancelled open.
      opening?.result.then(openDocument => openDocument.close()).catch(noop),
    ]);
  }
}
