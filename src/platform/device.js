import {randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {Appearance} from 'react-native';
import {version} from '../../package.json';

export const device = {
  /** Android changes an app's language without restarting it. */
  get languageCode() {
    return getLocales()[0].languageCode;
  },
  appVersion: version,
  createUuid: () => randomUUID(),
  /** Themes native menus, the keyboard, the pickers and the share sheet. */
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
};
