const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_DRAWS = 4;

/** A repeatable stand-in for Math.random: the Park-Miller generator. */
export const createRandom = (seed) => {
  let value = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const random = () => {
    value = (value * MULTIPLIER) % MODULUS;
    return value / MODULUS;
  };
  // The first draws from a small seed are all near zero.
  for (let draw = 0; draw < WARM_UP_DRAWS; draw += 1) random();
  return random;
};
