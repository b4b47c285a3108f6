import {applySnapshot, flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {loadDeviceId} from '../api/device_id';
import i18n from '../locales';
import {THEME_NAMES} from '../theme/themes';

const SETTINGS_KEY = 'settings';

/** Widths are in the page's own points. */
const DEFAULT_TOOL_PRESETS = {
  pen: {color: '#2563EB', width: 1.5},
  pencil: {color: '#6B7280', width: 1.5},
  highlighter: {color: '#FFD400', width: 14},
};

const DEFAULT_RECENT_COLORS = {
  pen: ['#1A1A1A', '#2563EB', '#E5342B'],
  pencil: ['#6B7280', '#2563EB', '#E5342B'],
  highlighter: ['#FFD400', '#3DDC84', '#FF6FB5'],
};

/** An enumeration that defaults to its first value. */
function createChoiceType(values) {
  return types.optional(types.enumeration(values), values[0]);
}

export default types
  .model('Settings', {
    theme: createChoiceType(THEME_NAMES),
    syncEnabled: false,
    fingerDrawing: false,
    toolPresets: types.frozen(DEFAULT_TOOL_PRESETS),
    recentColors: types.frozen(DEFAULT_RECENT_COLORS),
    toolbarEdge: createChoiceType(['top', 'bottom']),
    isHighlighterSnapEnabled: true,
    isFingerHintDismissed: false,
    isTwoPageView: false,
    librarySort: createChoiceType(['recent', 'name', 'added']),
    libraryFilter: createChoiceType(['all', 'korean', 'pdf']),
    libraryLayout: createChoiceType(['grid', 'list']),
  })
  .volatile(() => ({deviceId: null}))
  .actions(self => ({
    load: flow(function* () {
      const environment = getEnv(self);
      const [json, deviceId] = yield Promise.all([
        environment.keyValueStore.getItem(SETTINGS_KEY),
        loadDeviceId(environment),
      ]);
      applySnapshot(self, JSON.parse(json) ?? {});
      self.deviceId = deviceId;
    }),

    /** Applies `fields` at once, then stores all settings. */
    update: flow(function* (fields) {
      const {keyValueStore, toast} = getEnv(self);
      Object.assign(self, fields);
      const json = JSON.stringify(getSnapshot(self));
      try {
        yield keyValueStore.setItem(SETTINGS_KEY, json);
      } catch {
        toast.showMessage(i18n.t('settings.saveFailed'));
      }
    }),
  }));
