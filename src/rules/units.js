import { BigNumber } from 'bignumber.js';

const MILES_PER_KM = new BigNumber('0.621371');
const FEET_PER_METRE = new BigNumber('3.28084');
const KM_PER_METRE = new BigNumber('0.001');
const KMH_PER_MS = new BigNumber('3.6');

/** Storage is always metres and metres a second; `factor` turns that into the unit shown. */
const UNITS = {
  metric: {
    distance: { symbol: 'km', factor: KM_PER_METRE, decimals: 2 },
    length: { symbol: 'm', factor: new BigNumber(1), decimals: 0 },
    speed: { symbol: 'km/h', factor: KMH_PER_MS, decimals: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', factor: KM_PER_METRE.times(MILES_PER_KM), decimals: 2 },
    length: { symbol: 'ft', factor: FEET_PER_METRE, decimals: 0 },
    speed: { symbol: 'mph', factor: KMH_PER_MS.times(MILES_PER_KM), decimals: 1 },
  },
};

// Adding 0 turns -0, which would be printed with its sign, into 0.
const rounded = (amount, decimals) => amount.decimalPlaces(decimals).toNumber() + 0;

/**
 * The unit in which a quantity is shown.
 * @param {'metric'|'imperial'} units
 * @param {'distance'|'length'|'speed'} quantity A distance is travelled; a length is a height, a
 *   radius or an accuracy.
 */
export const unitOf = (units, quantity) => {
  const { symbol, factor, decimals } = UNITS[units][quantity];
  return {
    symbol,
    decimals,
    toShown: (stored) => rounded(factor.times(stored), decimals),
    toStored: (shown) => new BigNumber(shown).dividedBy(factor).toNumber(),
  };
};
