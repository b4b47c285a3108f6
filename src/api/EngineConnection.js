import {startActiveTimeout} from '../utils/engine/active_timeout';
import {READY_MESSAGE, decodeChunk} from '../utils/engine/protocol';
import {AppError, ErrorCode, createCancellation} from '../utils/errors';
import {REQUEST_TIMEOUT_MS} from '../utils/limits';
import {SECOND_MS} from '../utils/units';

// A cancelled parse gets this long to finish, because a restart takes longer.
export const CANCELLATION_GRACE_MS = 300;

// The first start after an update also unpacks the engine, which takes seconds.
const START_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * The bridge to one instance of the engine's host, from its mount until it
 * crashes or is replaced. It carries one request at a time.
 */
export default class EngineConnection {
  isClosed = false;
  hasCrashed = false;
  isReady = false;
  host = null;
  pendingRequest = null;
  requestCount = 0;

  /** `restartHost` must replace the host: nothing else stops a busy engine. */
  constructor(key, restartHost) {
    this.key = key;
    this.restartHost = restartHost;
  }

  /** @param {?{postMessage: (message: string) => void}} host */
  setHost = host => {
    this.host = host;
    // Android unmounts the app's views with its activity, and keeps the stores.
    if (!host && this.isReady && !this.isClosed) {
      this.handleTermination();
    }
  };

  handleMessage = message => {
    if (message !== READY_MESSAGE) {
      this.receiveChunk(decodeChunk(message));
    } else if (this.isReady) {
      // The page reloaded, and lost its documents.
      this.handleTermination();
    } else {
      this.isReady = true;
      this.postPendingRequest();
    }
  };

  /** @param {AppError} [error] The cause, when the host could not start. */
  handleTermination = error => {
    this.hasCrashed = true;
    this.isClosed = true;
    this.pendingRequest?.reject(
      error instanceof AppError
        ? error
        : new AppError(ErrorCode.ENGINE_FAILED, 'The engine host terminated'),
    );
  };

  /** An abort of `signal`, like a timeout, restarts the host. */
  async sendRequest(method, params, options = {}) {
    const id = ++this.requestCount;
    const stopWatching = this.watchRequest(method, options);
    try {
      return await new Promise((resolve, reject) => {
        const message = JSON.stringify({id, method, params});
        this.pendingRequest = {id, message, chunks: [], resolve, reject};
        this.postPendingRequest();
      });
    } finally {
      this.pendingRequest = null;
      stopWatching();
    }
  }

  watchRequest(
    method,
    {
      signal,
      timeoutMs = REQUEST_TIMEOUT_MS,
      timeoutCode = ErrorCode.ENGINE_FAILED,
    },
  ) {
    const clearRequestTimeout = startActiveTimeout(() => {
      const message = `method ${method} exceeded timeoutMs ${timeoutMs}`;
      this.abortRequest(new AppError(timeoutCode, message));
    }, timeoutMs);
    const clearStartTimeout = startActiveTimeout(() => {
      if (!this.isReady) {
        this.handleTermination();
      }
    }, START_TIMEOUT_MS);

    let graceTimeout;
    const handleAbort = () => {
      graceTimeout = setTimeout(
        () => this.abortRequest(createCancellation()),
        CANCELLATION_GRACE_MS,
      );
    };
    signal?.addEventListener('abort', handleAbort);

    return () => {
      clearRequestTimeout();
      clearStartTimeout();
      clearTimeout(graceTimeout);
      signal?.removeEventListener('abort', handleAbort);
    };
  }

  postPendingRequest() {
    if (this.isClosed) {
      this.handleTermination();
    } else if (this.isReady && this.pendingRequest) {
      this.host.postMessage(this.pendingRequest.message);
    }
  }

  receiveChunk(chunk) {
    const request = this.pendingRequest;
    if (!chunk || chunk.id !== request?.id) {
      return;
    }
    request.chunks.push(chunk.text);
    if (!chunk.isLast) {
      return;
    }
    const {result, error} = JSON.parse(request.chunks.join(''));
    if (!error) {
      request.resolve(result);
    } else if (error.isFatal) {
      this.abortRequest(new AppError(error.code, error.message));
    } else {
      request.reject(new AppError(error.code, error.message));
    }
  }

  abortRequest(error) {
    this.isClosed = true;
    this.pendingRequest.reject(error);
    this.restartHost();
  }
}
