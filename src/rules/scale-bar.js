import { unitOf } from './units.js';

const ROUND_FIGURES = [5, 2];

/** The longest round distance that fits in a bar, with the bar's true width. */
export const fitScaleBar = ({ pixelM, maxWidthPx, units }) => {
  const maxM = pixelM * maxWidthPx;
  const long = unitOf(units, 'distance');
  const { symbol, toStored } = maxM >= long.toStored(1) ? long : unitOf(units, 'length');
  const most = maxM / toStored(1);
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const amount = magnitude * (ROUND_FIGURES.find((figure) => figure * magnitude <= most) ?? 1);
  return { amount, symbol, widthPx: toStored(amount) / pixelM };
};
