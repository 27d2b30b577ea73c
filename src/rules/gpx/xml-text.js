// With the u flag a surrogate matches only when it has no partner.
const FORBIDDEN_IN_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** Any string as an element's content. Characters that XML 1.0 cannot hold are left out. */
export const escapeText = (text) =>
  text.replace(FORBIDDEN_IN_XML, '').replace(/[&<>\r]/g, (character) => ESCAPES[character]);

/** An element holding `text`, or nothing when there is no text. */
export const textElement = (name, text) => (text ? `<${name}>${escapeText(text)}</${name}>` : '');

const jsonEscape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** An element holding `value` as JSON, whose escapes keep even what XML cannot hold. */
export const jsonElement = (name, value) =>
  textElement(name, JSON.stringify(value).replace(FORBIDDEN_IN_XML, jsonEscape));
