/** The seconds that a Retry-After header asks for, as a number or a date. Undefined if none. */
export const readRetryAfterS = (header) => {
  const waitS = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return waitS > 0 ? Math.ceil(waitS) : undefined;
};
