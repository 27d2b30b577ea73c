import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as en from '../../src/locales/en/index.js';
import * as es from '../../src/locales/es/index.js';

const JARGON =
  /publishing circle|withh[eo]ld|uncut|\bfix(es)?\b|token|backend|this build|círculo de publicación|sin recortar|retenid/i;

const SPECIFIED = [
  'Sign in with map account',
  'Paused: exclusion zone',
  'No traces yet; tap Record on the map',
  'Zoom in to load traces',
  'Open settings',
  'Description required',
  'No connection',
];

const textsOf = (group) =>
  Object.values(group).flatMap((value) => (typeof value === 'string' ? value : textsOf(value)));

test('no text uses a word that only the code knows', () => {
  const withJargon = textsOf({ en, es }).filter((text) => JARGON.test(text));
  assert.deepEqual(withJargon, []);
});

test('the specified texts stand word for word', () => {
  const missing = SPECIFIED.filter((text) => !textsOf(en).includes(text));
  assert.deepEqual(missing, []);
});

test('no full stop follows a time, which may end in "a.m."', () => {
  const doubled = textsOf({ en, es }).filter((text) => text.includes('{{time}}.'));
  assert.deepEqual(doubled, []);
});
