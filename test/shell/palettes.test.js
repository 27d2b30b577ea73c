import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { mapColors, palettes } from '../../src/config/theme.js';

const MIN_CONTRASTS = { charcoal: 4.5, daylight: 7 };
const MIN_ICON_CONTRAST = 3;
const PLAIN_TEXTS = ['text', 'textSecondary', 'textFaint', 'accent'];
const STATUS_TEXTS = ['error', 'warning', 'success', 'info'];

const { Color, flattenColors, getContrast } = axe.commons.color;

const parse = (text) => new Color().parseString(text);

/** `layers` run from the text down to the first opaque ground. */
const contrastOf = ([text, ...grounds]) =>
  getContrast(
    grounds.map(parse).reduceRight((below, above) => flattenColors(above, below)),
    parse(text),
  );

const textLayers = (colors) => {
  const on = (names, ...grounds) => names.map((name) => [colors[name], ...grounds]);
  return [
    ...[colors.screen, colors.card].flatMap((ground) => [
      ...on([...PLAIN_TEXTS, ...STATUS_TEXTS], ground),
      ...on(PLAIN_TEXTS, colors.fieldFill, ground),
      ...on(['text', 'textSecondary', 'accent'], colors.selectedFill, ground),
    ]),
    ...Object.values(colors.tones).flatMap(({ text, fill }) => [
      [text, fill],
      ...on(['text', 'textSecondary', 'accent'], fill),
    ]),
    [colors.onAccent, colors.accent],
    [colors.onAccent, colors.stop],
    [colors.onPaused, colors.paused],
    ...['#000000', '#ffffff'].flatMap((map) => [
      [mapColors.darkCasing, mapColors.creditFill, map],
      [colors.text, colors.statusBarShade, map],
    ]),
  ];
};

const iconLayers = (colors) => [
  [colors.record, colors.accent],
  [colors.stop, colors.screen],
  [colors.accent, colors.trough],
  [colors.fieldBorder, colors.card],
];

for (const [name, colors] of Object.entries(palettes)) {
  test(`${name} text keeps a contrast of ${MIN_CONTRASTS[name]} on every ground`, () => {
    const weak = textLayers(colors).filter(
      (layers) => !(contrastOf(layers) >= MIN_CONTRASTS[name]),
    );
    assert.deepEqual(weak, []);
  });

  test(`${name} icons and outlines keep a contrast of ${MIN_ICON_CONTRAST}`, () => {
    const weak = iconLayers(colors).filter((layers) => contrastOf(layers) < MIN_ICON_CONTRAST);
    assert.deepEqual(weak, []);
  });
}

test('the palettes name the same colours', () => {
  const namesOf = (colors) => [...Object.keys(colors), ...Object.keys(colors.tones)];
  assert.deepEqual(namesOf(palettes.daylight), namesOf(palettes.charcoal));
});
