import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../constants/options';
import en from '../locales/en.json';
import es from '../locales/es.json';

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export function initializeI18n() {
  i18next.use(initReactI18next).init({
    lng: getDeviceLanguage(),
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
}

/** `setting` is a language code or 'device'. */
export function applyLanguage(setting) {
  const language = setting === 'device' ? getDeviceLanguage() : setting;
  if (language !== i18next.language) i18next.changeLanguage(language);
  // In a browser, screen readers choose their voice by this attribute.
  globalThis.document?.documentElement.setAttribute('lang', language);
}
