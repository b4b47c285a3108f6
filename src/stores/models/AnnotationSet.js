import debounce from 'lodash/debounce';
import {flow, getEnv} from 'mobx-state-tree';
import {getErrorCode} from '../../utils/errors';
import {assignSetFields, splitVersion} from '../../utils/ink/document_version';
import {appendStrokes, insertStrokesByTime} from '../../utils/ink/stroke_order';
import {incrementVector} from '../../utils/sync/version_vector';
import AnnotationContent from './AnnotationContent';

const AUTOSAVE_DELAY_MS = 1000;

/** Bounds the age of unsaved strokes during continuous input. */
const AUTOSAVE_MAX_DELAY_MS = 10000;

const SAVE_RETRY_DELAY_MS = 5000;

function createRevisionFields({revision, versionVector}, deviceId) {
  return {
    revision: revision + 1,
    versionVector: incrementVector(versionVector, deviceId),
    updatedAt: new Date().toISOString(),
    deviceId,
  };
}

/**
 * The live annotations of one document. Memory always equals the stored version
 * with `pendingChanges` applied in order.
 *
 * Its environment is `{directory, mutex, deviceId, onEdit, onSave}`. `commit`
 * and `replaceVersion` must run inside `mutex`.
 */
export default AnnotationContent.named('AnnotationSet')
  .volatile(() => ({
    // `{apply, isEdit}`. Only the user's edits start a new revision.
    pendingChanges: [],
    isStrokeInProgress: false,
    saveErrorCode: null,
  }))
  .views(self => ({
    get hasUnsavedChanges() {
      return self.pendingChanges.some(change => change.isEdit);
    },
  }))
  .actions(self => {
    const {directory, mutex, deviceId, onEdit, onSave} = getEnv(self);
    const autosave = debounce(() => self.save(), AUTOSAVE_DELAY_MS, {
      maxWait: AUTOSAVE_MAX_DELAY_MS,
    });
    const retrySave = debounce(() => self.save(), SAVE_RETRY_DELAY_MS);
    let areTimersStopped = false;

    function startTimer(debouncedSave) {
      if (!areTimersStopped) {
        debouncedSave();
      }
    }

    function recordChange(apply, {isEdit}) {
      self.pendingChanges = [...self.pendingChanges, {apply, isEdit}];
      startTimer(autosave);
      if (isEdit) {
        onEdit();
      }
    }

    function editStrokes(apply) {
      const changedStrokes = apply();
      if (changedStrokes.length > 0) {
        recordChange(apply, {isEdit: true});
      }
      return changedStrokes;
    }

    return {
      /** Adds strokes on top. Returns those that were not there yet. */
      addStrokes(strokes) {
        return editStrokes(() => self.applyAddition(strokes, appendStrokes));
      },

      /** Like `addStrokes`, but each stroke returns to its stacking position. */
      restoreStrokes(strokes) {
        return editStrokes(() =>
          self.applyAddition(strokes, insertStrokesByTime),
        );
      },

      /** Removes strokes by id. Returns those that were there. */
      removeStrokes(strokes) {
        return editStrokes(() => self.applyRemoval(strokes));
      },

      toggleBookmark(pageIndex) {
        const isBookmarked = !self.isBookmarked(pageIndex);
        const apply = () => self.applyBookmark(pageIndex, isBookmarked);
        apply();
        recordChange(apply, {isEdit: true});
      },

      addPageTextHash(pageIndex, hash, engineVersion) {
        const apply = () =>
          self.applyPageTextHash(pageIndex, hash, engineVersion);
        apply();
        recordChange(apply, {isEdit: false});
      },

      setStrokeInProgress(isStrokeInProgress) {
        self.isStrokeInProgress = isStrokeInProgress;
      },

      /** Resolves to whether the changes made so far are stored. */
      save: flow(function* () {
        try {
          yield mutex.runExclusive(async () => {
            await self.commit();
            onSave();
          });
          return true;
        } catch {
          // `commit` has set `saveErrorCode` and scheduled the retry.
          return false;
        }
      }),

      /** Stores the pending changes, and `title` only if that succeeds. */
      commit: flow(function* (title = self.header.title) {
        const changeCount = self.pendingChanges.length;
        const isEdited = self.hasUnsavedChanges || title !== self.header.title;
        if (changeCount === 0 && !isEdited) {
          return;
        }
        autosave.cancel();
        retrySave.cancel();
        const fields = isEdited
          ? createRevisionFields(self.header.annotationSet, deviceId)
          : {};
        try {
          yield directory.commit({
            header: assignSetFields({...self.header, title}, fields),
            pages: new Map(self.pages),
          });
        } catch (error) {
          if (self.hasUnsavedChanges) {
            self.saveErrorCode = getErrorCode(error);
            startTimer(retrySave);
          }
          // Page text hashes alone are computed again when they are missing.
          if (isEdited) {
            throw error;
          }
          return;
        }
        // `self.header` may have changed during the write.
        self.header = assignSetFields({...self.header, title}, fields);
        self.pendingChanges = self.pendingChanges.slice(changeCount);
        self.saveErrorCode = null;
      }),

      /** Changes made during the write stay pending, on top of `version`. */
      replaceVersion: flow(function* (version) {
        const content = splitVersion(version);
        yield directory.commit(content);
        self.applyContent(content);
        self.pendingChanges.forEach(change => change.apply());
      }),

      stopTimers() {
        areTimersStopped = true;
        autosave.cancel();
        retrySave.cancel();
      },

      discardChanges() {
        self.pendingChanges = [];
        self.isStrokeInProgress = false;
        self.saveErrorCode = null;
      },
    };
  });
