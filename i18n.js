import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { WORDS } from './locales';
import './src/core/polyfills';

if (Platform.OS === 'web')
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

i18next.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'pt' ? 'pt' : 'en',
  fallbackLng: 'en',
  resources: { en: { translation: WORDS.en }, pt: { translation: WORDS.pt } },
  // React Native draws text as text, so escaping would only show as entities.
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});

export default i18next;
