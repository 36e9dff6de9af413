import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import en from './en.json';
import vi from './vi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: getLocales()[0]?.languageCode === 'vi' ? 'vi' : 'en',
  resources: { en: { translation: en }, vi: { translation: vi } },
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
