import { Refusal } from './refusal.js';

export const MAX_AREA_SQUARE_DEGREES = 0.25;

/** Gives a test of whether a place is in the box. */
export const readBbox = (text) => {
  if (typeof text !== 'string' || text.split(',').length !== 4) {
    throw new Refusal(
      400,
      'The parameter bbox must be of the form min_lon,min_lat,max_lon,max_lat',
    );
  }
  const [west, south, east, north] = text.split(',').map((part, index) => {
    const limit = index % 2 === 0 ? 180 : 90;
    return Math.min(limit, Math.max(-limit, Number.parseFloat(part) || 0));
  });
  if (west > east || south > north) {
    throw new Refusal(400, 'The minima must be less than the maxima');
  }
  if ((east - west) * (north - south) > MAX_AREA_SQUARE_DEGREES) {
    throw new Refusal(400, 'The maximum bbox size is 0.25, and your request was too large.');
  }
  return ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north;
};
