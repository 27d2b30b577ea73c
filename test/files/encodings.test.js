import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { gpxOf, importContent } from '../helpers/gpx-files.js';
import { walk } from '../helpers/journey.js';
import { createTestApp } from '../helpers/test-app.js';

const textOf = (name, encoding) => gpxOf(walk(0, 200), { name }).replace('UTF-8', encoding);
/** Each character of `name` stands for one byte. */
const bytesOf = (name, encoding) => Buffer.from(textOf(name, encoding), 'latin1');
const utf16Of = (text) => Buffer.from(text, 'utf16le');

const importAfresh = async (content) => importContent((await createTestApp()).services, content);

const READABLE = [
  ['ISO-8859-1', bytesOf('Año', 'ISO-8859-1'), 'Año'],
  ['Windows-1251, gzipped', gzipSync(bytesOf('\xcb\xe5\xf1', 'windows-1251')), 'Лес'],
  ['Shift_JIS', bytesOf('\x8eR', 'Shift_JIS'), '山'],
  ['UTF-16', utf16Of(`\ufeff${textOf('Año 🥾', 'UTF-16')}`), 'Año 🥾'],
  ['UTF-16, high byte first and unmarked', utf16Of(textOf('Año', 'UTF-16')).swap16(), 'Año'],
  ['UTF-16 by its mark alone, as Notepad saves', utf16Of(`\ufeff${textOf('Año', 'UTF-8')}`), 'Año'],
  ['UTF-8 that another app has already lost a letter of', textOf('A\ufffdo', 'UTF-8'), 'A\ufffdo'],
];

for (const [encoding, content, name] of READABLE) {
  test(`reads a file in ${encoding}`, async () => {
    const { traces } = await importAfresh(content);
    assert.deepEqual([traces[0].name, traces[0].pointCount], [name, 201]);
  });
}

const REFUSED = [
  ['Latin-1 that says UTF-8', bytesOf('Año', 'UTF-8'), 'wrongEncoding', 'UTF-8'],
  ['UTF-8 that says UTF-16', textOf('Año', 'utf-16'), 'wrongEncoding', 'UTF-16'],
  ['an unknown encoding', textOf('Ano', 'EBCDIC'), 'unknownEncoding', 'EBCDIC'],
];

for (const [fault, content, code, encoding] of REFUSED) {
  test(`makes no guess at ${fault}`, () =>
    assert.rejects(importAfresh(content), { code: `files.import.${code}`, details: { encoding } }));
}
