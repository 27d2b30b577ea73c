import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { MAP_STYLE_IDS } from '@treadline/contract/settings.js';
import { VISIBILITIES } from '@treadline/contract/trace-details.js';
import * as en from '../../src/locales/en/index.js';
import * as es from '../../src/locales/es/index.js';
import { PRESETS, PRESET_IDS } from '../../src/rules/survey/presets.js';
import { LANGUAGES } from '../../src/services/language.js';

const ROOT = new URL('../../', import.meta.url);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const KEY = `(?:${Object.keys(en).join('|')})(?:\\.\\w+)`;

/** Groups that the code indexes with a list which it exports. */
const LISTED_GROUPS = {
  'common.languages': LANGUAGES,
  'common.visibility.exposes': VISIBILITIES,
  'common.visibility.names': VISIBILITIES,
  'map.styles.details': MAP_STYLE_IDS,
  'map.styles.names': MAP_STYLE_IDS,
  'presets.names': PRESET_IDS,
  'presets.values': Object.values(PRESETS)
    .filter(({ key }) => key && key !== 'maxspeed')
    .flatMap(({ key, values }) => values.map((value) => `${key}.${value}`)),
};

const readCode = (folder) =>
  readdirSync(new URL(folder, ROOT), { recursive: true })
    .filter((path) => path.endsWith('.js') && !/^locales|node_modules/.test(path))
    .map((path) => readFileSync(new URL(`${folder}/${path}`, ROOT), 'utf8'))
    .join('\n');

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const captures = (text, pattern) =>
  new Set([...text.matchAll(new RegExp(pattern, 'g'))].map(([, capture]) => capture));

const withoutPlural = (key) => key.replace(PLURAL_SUFFIX, '');
const keysOf = (texts) => new Set([...texts.keys()].map(withoutPlural));
const absentFrom = (set, items) => [...items].filter((item) => !set.has(item));
const placeholdersOf = (text) => [...captures(text, '{{\\s*(.+?)\\s*}}')].sort().join();

const TEXTS = { en: new Map(flatten(en)), es: new Map(flatten(es)) };
const appCode = readCode('src');
const namedKeys = captures(appCode, `['"](${KEY}+)['"]`);
const indexedGroups = captures(appCode, `\`(${KEY}*\\.)\\$\\{`);
const codeWords = captures(appCode + readCode('contract') + readCode('backend/src'), '(\\w+)');

/** A key of an indexed group is in use if the code holds the word that would select it. */
const isUsed = (key) =>
  namedKeys.has(key) ||
  [...indexedGroups].some(
    (group) => key.startsWith(group) && codeWords.has(key.slice(group.length).split('.')[0]),
  );

test('every language of the app is checked here', () => {
  assert.deepEqual(Object.keys(TEXTS), LANGUAGES);
});

for (const [language, texts] of Object.entries(TEXTS)) {
  describe(`the ${language} strings`, () => {
    const keys = keysOf(texts);

    test('hold every key that the code names', () => {
      const listedKeys = Object.entries(LISTED_GROUPS).flatMap(([group, names]) =>
        names.map((name) => `${group}.${name}`),
      );
      const emptyGroups = [...indexedGroups].filter(
        (group) => ![...keys].some((key) => key.startsWith(group)),
      );
      assert.deepEqual([...absentFrom(keys, [...namedKeys, ...listedKeys]), ...emptyGroups], []);
    });

    test('hold every key of the other languages', () => {
      const allKeys = Object.values(TEXTS).flatMap((other) => [...keysOf(other)]);
      assert.deepEqual(absentFrom(keys, allKeys), []);
    });

    test('hold no key that the code does not use', () => {
      assert.deepEqual(
        [...keys].filter((key) => !isUsed(key)),
        [],
      );
    });

    // Spanish has a form for whole millions, and without it i18next falls back to English.
    test('give each plural all the forms of the language', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
      const plurals = [...texts.keys()].filter((key) => PLURAL_SUFFIX.test(key));
      const needed = plurals.flatMap((key) => forms.map((form) => `${withoutPlural(key)}_${form}`));
      assert.deepEqual(absentFrom(texts, new Set(needed)), []);
    });
  });
}

test('a translation has the placeholders of its English text', () => {
  const differing = [...TEXTS.es].filter(([key, text]) => {
    const base = withoutPlural(key);
    const english = TEXTS.en.get(key) ?? TEXTS.en.get(`${base}_other`) ?? TEXTS.en.get(base);
    return placeholdersOf(text) !== placeholdersOf(english ?? '');
  });
  assert.deepEqual(differing, []);
});
