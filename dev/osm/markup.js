const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

class Markup extends String {}

const render = (value) => {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value instanceof Markup) return value.toString();
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"]/g, (character) => ESCAPES[character]);
};

/** A template tag that escapes every value, except what it made itself. */
export const xml = (raw, ...values) => new Markup(String.raw({ raw }, ...values.map(render)));

/** The same tag, under the name that Prettier formats as HTML. */
export const html = xml;
