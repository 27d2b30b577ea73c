export const writeTags = (tags) =>
  Object.entries(tags)
    .map(([key, value]) => `${key}=${value}`)
    .join('\n');

/**
 * Reads one `key=value` from each line, as OpenStreetMap's editors do. `badLine` is the first that
 * is not one, or that gives a key a second value.
 */
export const readTags = (text) => {
  const tags = new Map();
  let badLine = null;
  for (const line of text.split('\n').map((untrimmed) => untrimmed.trim())) {
    const at = line.indexOf('=');
    const [key, value] = [line.slice(0, at).trim(), line.slice(at + 1).trim()];
    if (at > 0 && value && (tags.get(key) ?? value) === value) tags.set(key, value);
    else if (line) badLine ??= line;
  }
  return { tags: Object.fromEntries(tags), badLine };
};
