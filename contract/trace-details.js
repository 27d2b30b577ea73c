// What OpenStreetMap accepts beside a trace's file. The rules come from app/models/trace.rb,
// tracetag.rb and app/validators/characters_validator.rb in openstreetmap/openstreetmap-website.
import { z } from 'zod';

export const VISIBILITIES = ['private', 'public', 'trackable', 'identifiable'];

/** OpenStreetMap has retired the other two, and refuses new uploads that use them. */
export const UPLOADABLE_VISIBILITIES = ['trackable', 'identifiable'];

/** In code points, for a description and for each tag. */
export const MAX_TEXT_LENGTH = 255;

/** Our own limit; OpenStreetMap has none. */
export const MAX_TAG_COUNT = 100;

// The ASCII comma, and those that Arabic, Chinese and Japanese keyboards type.
const COMMA = /[,\u060c\u3001\uff0c]/;
const WHITESPACE = /[\s\u0085]+/g;
const REFUSED_IN_TEXT = /[\u0000-\u001f\u007f\ufffe\uffff]/;
const REFUSED_IN_TAG = /[/;.?%#]/;

// Forms send a line break as two characters, which could push a text past the limit.
export const toOneLine = (text) => text.replace(WHITESPACE, ' ').trim();

/** Splits on commas alone, so `Lake District` is one tag. Blanks and repeats are dropped. */
export const splitTags = (text) => [...new Set(text.split(COMMA).map(toOneLine).filter(Boolean))];

/** Ends every tag with a comma: where it finds none, OpenStreetMap splits on spaces. */
export const joinTags = (tags) => tags.map((tag) => `${tag},`).join('');

const codePointName = (character) =>
  `U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

const findTextFault = (text, subject) => {
  const excess = [...text].length - MAX_TEXT_LENGTH;
  if (excess > 0) {
    const message = `${subject} can have at most ${MAX_TEXT_LENGTH} characters`;
    return { reason: 'tooLong', max: MAX_TEXT_LENGTH, excess, message };
  }
  const [hidden] = text.match(REFUSED_IN_TEXT) ?? [];
  if (!hidden) return null;
  const character = codePointName(hidden);
  return { reason: 'hiddenCharacter', character, message: `${subject} cannot hold ${character}` };
};

const findDescriptionFault = (description) =>
  description === ''
    ? { reason: 'required', message: 'Description required' }
    : findTextFault(description, 'A description');

const findTagFault = (tag) => {
  const [character] = tag.match(REFUSED_IN_TAG) ?? [];
  return character
    ? { reason: 'refusedCharacter', character, message: `A tag cannot hold "${character}"` }
    : findTextFault(tag, 'A tag');
};

const findTagsFault = (tags) =>
  tags.length > MAX_TAG_COUNT
    ? { reason: 'tooMany', max: MAX_TAG_COUNT, message: `Use at most ${MAX_TAG_COUNT} tags` }
    : tags.map(findTagFault).find(Boolean);

const findVisibilityFault = (visibility) =>
  UPLOADABLE_VISIBILITIES.includes(visibility)
    ? null
    : { reason: 'retired', message: `Visibility must be ${UPLOADABLE_VISIBILITIES.join(' or ')}` };

/** A description, which may be empty, and a list of tags, as they are kept for later uploads. */
export const storedDescriptionSchema = z
  .string()
  .refine((text) => text === '' || !findDescriptionFault(text));
export const storedTagsSchema = z.array(z.string().min(1)).refine((tags) => !findTagsFault(tags));

const textField = (clean, findFault) =>
  z
    .string()
    .prefault('')
    .transform(clean)
    .superRefine((value, context) => {
      const fault = findFault(value);
      if (fault) context.addIssue({ code: 'custom', message: fault.message, params: fault });
    });

/** Takes the three fields as typed or posted, and gives them as OpenStreetMap should get them. */
export const traceDetailsSchema = z.object({
  description: textField(toOneLine, findDescriptionFault),
  tags: textField(splitTags, findTagsFault),
  visibility: textField(toOneLine, findVisibilityFault),
});

/**
 * Returns `{ details, faults }`. With a fault, `details` is null. A fault is `{ field, reason,
 * message }` and, by reason, `character`, `max` or `excess`; a field has at most one.
 */
export const checkTraceDetails = (fields) => {
  const { data = null, error } = traceDetailsSchema.safeParse(fields);
  const toFault = ({ path, message, params }) => ({ field: path[0], message, ...params });
  return { details: data, faults: error?.issues.map(toFault) ?? [] };
};
