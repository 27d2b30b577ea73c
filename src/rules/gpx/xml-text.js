// Surrogate pairs are matched so as to be kept. The u flag would be neater, but where Babel rewrites
// it, a lone surrogate takes the character before it along.
const PAIR_OR_FORBIDDEN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD]/g;
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

const replaceForbidden = (text, replace) =>
  text.replace(PAIR_OR_FORBIDDEN, (match) => (match.length === 2 ? match : replace(match)));

/** Any string as an element's content. Characters that XML 1.0 cannot hold are left out. */
const escapeText = (text) =>
  replaceForbidden(text, () => '').replace(/[&<>\r]/g, (character) => ESCAPES[character]);

/** Any string between an attribute's double quotes, where a bare line break would become a space. */
export const attributeText = (text) =>
  escapeText(text).replace(/["\t\n]/g, (character) => `&#${character.charCodeAt(0)};`);

/** An element holding `text`, or nothing when there is no text. */
export const textElement = (name, text) => (text ? `<${name}>${escapeText(text)}</${name}>` : '');

const jsonEscape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** An element holding `value` as JSON, whose escapes keep even what XML cannot hold. */
export const jsonElement = (name, value) =>
  textElement(name, replaceForbidden(JSON.stringify(value), jsonEscape));
