import {flow, getRoot, types} from 'mobx-state-tree';

/** Listing the fonts occupies the engine, so the first pages render before it. */
const LOAD_DELAY_MS = 800;

/** The note about fonts that the document requests and the device lacks. */
export default types
  .model('FontNote', {})
  .volatile(() => ({substitutions: []}))
  .views(self => ({
    get isVisible() {
      const {isFontNoteDismissed} = getRoot(self).document;
      return self.substitutions.length > 0 && !isFontNoteDismissed;
    },
  }))
  .actions(self => {
    let loadTimeout = null;

    return {
      start() {
        if (!getRoot(self).document.isFontNoteDismissed) {
          loadTimeout = setTimeout(self.load, LOAD_DELAY_MS);
        }
      },

      stop() {
        clearTimeout(loadTimeout);
      },

      /** A failure shows no note. The pages report their own failures. */
      load: flow(function* () {
        const {session} = getRoot(self);
        self.substitutions = yield session
          .getFontSubstitutions()
          .catch(() => []);
      }),

      /** After a failed write, the note returns at the next launch. */
      dismiss() {
        return getRoot(self).document.update({isFontNoteDismissed: true});
      },
    };
  });
