/**
 * The name that an upload's file has at OpenStreetMap, made from a UUID or a hash. It holds
 * hexadecimal digits alone, since OpenStreetMap would store a hyphen as an underscore.
 */
export const uploadFileName = (key) => `${key.toLowerCase().replaceAll('-', '').slice(0, 32)}.gpx`;
