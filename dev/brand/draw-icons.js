import { writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import { MARK } from '../../src/config/brand.js';
import { palettes } from '../../src/config/theme.js';

// `share` is the mark's part of the image's width. Android masks the adaptive icon and the splash
// to a circle, so the mark's corners stay inside it. It takes only the notification icon's outline.
const IMAGES = [
  { name: 'icon', sizePx: 1024, share: 0.58, background: palettes.charcoal.screen },
  { name: 'adaptive-icon', sizePx: 1024, share: 0.4 },
  { name: 'splash', sizePx: 1024, share: 0.6 },
  { name: 'notification-icon', sizePx: 96, share: 0.84, color: palettes.charcoal.text },
];

// A T is top-heavy, and looks centred a little below the middle.
const OPTICAL_DROP = 4;

const drawSvg = ({ sizePx, share, color = palettes.charcoal.accent }) => {
  const side = MARK.boxSize / share;
  const margin = (side - MARK.boxSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin - OPTICAL_DROP} ${side} ${side}">
      <path d="${MARK.path}" fill="none" stroke="${color}" stroke-width="${MARK.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
};

for (const image of IMAGES) {
  const png = new Resvg(drawSvg(image), { background: image.background }).render().asPng();
  await writeFile(new URL(`../../assets/${image.name}.png`, import.meta.url), png);
  console.log(`assets/${image.name}.png`);
}
