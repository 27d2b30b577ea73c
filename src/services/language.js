// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createStore } from 'zustand/vanilla';
import * as en from '../locales/en/index.js';
import * as es from '../locales/es/index.js';
import { failingAs } from '../rules/app-error.js';

const STORAGE_KEY = 'treadline.language.v1';
const RESOURCES = { en: { translation: { ...en } }, es: { translation: { ...es } } };

export const LANGUAGES = Object.keys(RESOURCES);

const firstSupported = (tags) =>
  tags.map((tag) => tag?.split('-')[0]).find((code) => LANGUAGES.includes(code)) ?? 'en';

/** The app's language: the user's choice if there is one, else the phone's. */
export const createLanguage = ({ keyValue, deviceLanguages }) => {
  const state = createStore(() => ({ language: firstSupported(deviceLanguages()) }));
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: state.getState().language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });

  const readChoice = failingAs('storage.failed', () => keyValue.getItem(STORAGE_KEY));
  const saveChoice = failingAs('settings.saveFailed', (code) =>
    keyValue.setItem(STORAGE_KEY, code),
  );

  const apply = async (language) => {
    await i18n.changeLanguage(language);
    state.setState({ language });
  };

  return {
    i18n,
    state,
    start: async () => apply(firstSupported([await readChoice(), ...deviceLanguages()])),
    choose: async (language) => {
      await apply(language);
      await saveChoice(language);
    },
  };
};
