import pickBy from 'lodash/pickBy';
import {
  applySnapshot,
  flow,
  getEnv,
  getSnapshot,
  getType,
  types,
} from 'mobx-state-tree';
import {loadDeviceId} from '../api/device_id';
import i18n from '../locales';
import {THEME_NAMES} from '../theme/themes';
import {DEFAULT_RECENT_COLORS, DEFAULT_TOOL_PRESETS} from '../utils/ink/tools';
import {FILTER_NAMES, SORT_NAMES} from '../utils/library/document_list';

const SETTINGS_KEY = 'settings';

/** An enumeration that defaults to its first value. */
function createChoiceType(values) {
  return types.optional(types.enumeration(values), values[0]);
}

/** Omits the fields that are not valid for `modelType`, which get their defaults. */
function parseSnapshot(modelType, json) {
  try {
    return pickBy(JSON.parse(json), (value, field) =>
      modelType.is({[field]: value}),
    );
  } catch {
    return {};
  }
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
    librarySort: createChoiceType(SORT_NAMES),
    libraryFilter: createChoiceType(FILTER_NAMES),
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
      applySnapshot(self, parseSnapshot(getType(self), json));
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
