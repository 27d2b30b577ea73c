import { createStore } from 'zustand/vanilla';
import { palettes } from '../config/theme.js';
import { failingAs } from '../rules/app-error.js';
import { once } from './once.js';

export const THEMES = Object.keys(palettes);

/** What each choice can be, its default first. */
const CHOICES = { theme: THEMES, keepsScreenOn: [false, true] };

const storageKey = (name) => `treadline.${name}.v1`;

/** The choices that suit one phone, whoever is signed in. They are never synced. */
export const createDisplay = ({ keyValue }) => {
  const defaults = Object.entries(CHOICES).map(([name, [value]]) => [name, value]);
  const state = createStore(() => ({ ...Object.fromEntries(defaults), isLoaded: false }));

  const read = failingAs('storage.failed', (name) => keyValue.getItem(storageKey(name)));
  const save = failingAs('settings.saveFailed', (name, value) =>
    keyValue.setItem(storageKey(name), String(value)),
  );

  const load = async ([name, values]) => {
    const saved = await read(name);
    state.setState({ [name]: values.find((value) => String(value) === saved) ?? values[0] });
  };

  return {
    state,
    // A failure needs a theme to be shown in, so it too ends the wait.
    start: once(() =>
      Promise.all(Object.entries(CHOICES).map(load)).finally(() =>
        state.setState({ isLoaded: true }),
      ),
    ),
    choose: async (name, value) => {
      await save(name, value);
      state.setState({ [name]: value });
    },
  };
};
