// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createStore } from 'zustand/vanilla';
import * as en from '../locales/en/index.js';
import * as es from '../locales/es/index.js';
import { failingAs } from '../rules/app-error.js';
import { numberWriter } from '../rules/format.js';

const STORAGE_KEY = 'treadline.language.v1';
const RESOURCES = { en: { translation: { ...en } }, es: { translation: { ...es } } };

export const LANGUAGES = Object.keys(RESOURCES);

const languageOf = (tag) => tag?.split('-')[0];

const firstSupported = (tags) =>
  tags.map(languageOf).find((code) => LANGUAGES.includes(code)) ?? 'en';

/** The app's language: the user's choice if there is one, else the phone's. And the phone's region. */
export const createLanguage = ({ keyValue, deviceLanguages, deviceRegion }) => {
  const region = { ...deviceRegion(), phoneLanguage: languageOf(deviceLanguages()[0]) };
  const state = createStore(() => ({ language: firstSupported(deviceLanguages()), region }));
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: state.getState().language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', numberWriter(region));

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
