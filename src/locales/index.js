import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import ko from './ko';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ko: {translation: ko}},
  lng: 'en',
  supportedLngs: ['en', 'ko'],
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show.
  interpolation: {escapeValue: false},
});

export default i18n;
