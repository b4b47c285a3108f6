import minBy from 'lodash/minBy';
import {
  createCancellation,
  rejectOnAbort,
  throwIfAborted,
} from '../utils/errors';

/** A lower value runs first. Equal priorities run in the order of request. */
export const RenderPriority = Object.freeze({
  VISIBLE_BASE: 0,
  VISIBLE_TILE: 1,
  NEXT_PAGE: 2,
  THUMBNAIL: 3,
  TEXT: 4,
});

/**
 * The second task keeps the renderer busy while the result of the first is
 * written to disk. More would only delay an urgent request.
 */
const MAX_RUNNING_TASK_COUNT = 2;

function getPriority(task) {
  return Math.min(...[...task.requests].map(({priority}) => priority));
}

/** Decides which work on a document runs next. It renders nothing itself. */
export default class RenderQueue {
  waitingTasks = new Map();
  runningTasks = new Map();

  /**
   * Resolves to the result of `run()`. Requests with the same `key` share one
   * task, which has the most urgent of their priorities and is dropped if they
   * all abort before it starts.
   */
  async enqueue({key, priority, signal, run}) {
    throwIfAborted(signal);
    const task = this.findTask(key) ?? this.addTask(key, run);
    const request = {priority};
    task.requests.add(request);
    // Deferred, so that requests made together start in priority order.
    Promise.resolve().then(() => this.startTasks());
    try {
      return await rejectOnAbort(task.result, signal);
    } finally {
      task.requests.delete(request);
      if (task.requests.size === 0 && this.waitingTasks.get(key) === task) {
        this.waitingTasks.delete(key);
      }
    }
  }

  /** Cancels every request, and resolves when the running tasks have ended. */
  async cancelAll() {
    const runningTasks = [...this.runningTasks.values()];
    for (const task of [...this.waitingTasks.values(), ...runningTasks]) {
      task.reject(createCancellation());
    }
    this.waitingTasks.clear();
    await Promise.all(runningTasks.map(task => task.completion));
  }

  findTask(key) {
    return this.runningTasks.get(key) ?? this.waitingTasks.get(key);
  }

  addTask(key, run) {
    const task = {key, run, requests: new Set()};
    task.result = new Promise((resolve, reject) => {
      Object.assign(task, {resolve, reject});
    });
    this.waitingTasks.set(key, task);
    return task;
  }

  startTasks() {
    while (this.runningTasks.size < MAX_RUNNING_TASK_COUNT) {
      const task = minBy([...this.waitingTasks.values()], getPriority);
      if (!task || !this.canStart(task)) {
        return;
      }
      this.waitingTasks.delete(task.key);
      this.runningTasks.set(task.key, task);
      task.completion = this.runTask(task);
    }
  }

  /** Text work starts only in an idle queue, so images always have a slot. */
  canStart(task) {
    return (
      getPriority(task) !== RenderPriority.TEXT || this.runningTasks.size === 0
    );
  }

  async runTask(task) {
    try {
      task.resolve(await task.run());
    } catch (error) {
      task.reject(error);
    }
    this.runningTasks.delete(task.key);
    this.startTasks();
  }
}
