import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import {rejectOnAbort, throwIfAborted} from '../utils/errors';
import EngineConnection from './EngineConnection';

// The system may kill the engine at any time, but a file that crashes it will
// do so on every attempt.
export const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends requests to the engine and restarts its host when needed. The engine is
 * synchronous, so requests wait here, and a timeout measures only its own.
 */
export default class EngineClient {
  mutex = new Mutex();
  listeners = new Set();

  constructor() {
    this.connection = new EngineConnection(0, this.restartHost);
  }

  /** Each connection needs a newly mounted host. */
  getConnection = () => this.connection;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  restartHost = () => {
    const key = this.connection.key + 1;
    this.connection = new EngineConnection(key, this.restartHost);
    this.listeners.forEach(listener => listener());
  };

  /** Starts to load the library for `format`, which is 'hwp' or 'pdf'. */
  warmUp(format) {
    // The request that needs the engine reports the same failure to the user.
    this.sendRequest('warmUp', {format}).catch(noop);
  }

  /**
   * Calls an engine method that needs no open document.
   * @param {{signal?: AbortSignal, timeoutMs?: number}} [options]
   */
  sendRequest(method, params, options = {}) {
    return this.runTask(
      connection => connection.sendRequest(method, params, options),
      options.signal,
    );
  }

  /**
   * Gives `task(connection)` exclusive use of the engine, and runs it again from
   * its start after a crash.
   */
  runTask(task, signal) {
    return rejectOnAbort(
      this.mutex.runExclusive(() => this.retryTask(task, signal)),
      signal,
    );
  }

  async retryTask(task, signal) {
    for (let attemptCount = 1; ; attemptCount++) {
      throwIfAborted(signal);
      // A restart on demand cannot loop on a host that dies as it starts.
      if (this.connection.isClosed) {
        this.restartHost();
      }
      const {connection} = this;
      try {
        return await task(connection);
      } catch (error) {
        if (!connection.hasCrashed || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }
}
