import { mkdir, rm, writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import {
  MARKER_ICONS,
  MARKER_ICON_GRID,
  MARKER_IMAGE_SCALE,
  MARKER_IMAGE_SIZES,
  PLATE_CHARACTERS,
  characterImageName,
} from '../../src/config/marker-icons.js';
import { mapColors } from '../../src/config/theme.js';

const FOLDER = new URL('../../assets/markers/', import.meta.url);
const { badge, plateHeight, character: characterWidth, plateEnd } = MARKER_IMAGE_SIZES;
const EDGE = 1.5;
const ICON_SIZE = 17;
// Neighbouring pictures of a plate overlap by this much, so that no seam shows between them.
const OVERLAP = 1;
const PAINT = `fill="${mapColors.marker}" stroke="${mapColors.darkCasing}" stroke-width="${EDGE}"`;

const svg = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;

const drawBadge = (path) => {
  const margin = (badge - ICON_SIZE) / 2;
  return svg(
    badge,
    badge,
    `<circle cx="${badge / 2}" cy="${badge / 2}" r="${(badge - EDGE) / 2}" ${PAINT}/>
     <path transform="translate(${margin} ${margin}) scale(${ICON_SIZE / MARKER_ICON_GRID.size})"
       d="${path}" fill="none" stroke="${mapColors.darkCasing}" stroke-width="2.1"
       stroke-linecap="round" stroke-linejoin="round"/>`,
  );
};

/** A stretch of a plate 100 points wide, from `left` on. */
const drawPlatePart = (left, width, content = '') =>
  svg(
    width,
    plateHeight,
    `<rect x="${EDGE / 2 - left}" y="${EDGE / 2}" width="${100 - EDGE}"
       height="${plateHeight - EDGE}" rx="4" ${PAINT}/>${content}`,
  );

const drawCharacter = (character) =>
  drawPlatePart(
    50,
    characterWidth + OVERLAP,
    `<text x="${characterWidth / 2}" y="16" text-anchor="middle" font-size="14" font-weight="bold"
       font-family="DejaVu Sans, Verdana" fill="${mapColors.darkCasing}">${character}</text>`,
  );

const images = [
  ...Object.entries(MARKER_ICONS).map(([name, path]) => [name, drawBadge(path)]),
  ...[...PLATE_CHARACTERS].map((one) => [characterImageName(one), drawCharacter(one)]),
  ['plateLeft', drawPlatePart(0, plateEnd + OVERLAP)],
  ['plateRight', drawPlatePart(100 - plateEnd, plateEnd)],
];

await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER);
for (const [name, drawing] of images) {
  const options = {
    fitTo: { mode: 'zoom', value: MARKER_IMAGE_SCALE },
    font: { loadSystemFonts: drawing.includes('<text') },
  };
  await writeFile(new URL(`${name}.png`, FOLDER), new Resvg(drawing, options).render().asPng());
}

const index = [
  '// Written by `npm run brand`.',
  ...images.map(([name]) => `import ${name} from './${name}.png';`),
  '\nexport default {',
  ...images.map(([name]) => `  ${name},`),
  '};\n',
];
await writeFile(new URL('index.js', FOLDER), index.join('\n'));
console.log(`assets/markers/: ${images.length} images`);
