import { Refusal } from './refusal.js';

// These repeat the app's own rules on purpose: sharing them would hide the app's mistakes.
const MAX_LENGTH = 255;
const BANNED_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ufffe\uffff]/;
const BANNED_IN_TAGS = /[/;.,?%#]/;
const ACCEPTED_VISIBILITIES = ['trackable', 'identifiable'];

const splitTags = (text) =>
  text
    .split(text.includes(',') ? ',' : /\s/)
    .map((tag) => tag.trim())
    .filter(Boolean);

const findTextProblem = (text) => {
  if (text.trim() === '') return "can't be blank";
  if ([...text].length > MAX_LENGTH) return `is too long (maximum is ${MAX_LENGTH} characters)`;
  return BANNED_CHARACTERS.test(text) ? 'contains invalid characters' : null;
};

const findProblems = (details) => {
  const reasons = {
    name: findTextProblem(details.name),
    description: findTextProblem(details.description),
    visibility:
      !ACCEPTED_VISIBILITIES.includes(details.visibility) && 'is not included in the list',
  };
  const problems = Object.entries(reasons)
    .filter(([, reason]) => reason)
    .map(([field, reason]) => `${field}: ${reason} (${JSON.stringify(details[field])})`);
  // OSM blames the tags whenever a tagged trace fails, whatever the cause.
  const isTagBlamed = (tag) =>
    problems.length > 0 || findTextProblem(tag) || BANNED_IN_TAGS.test(tag);
  return details.tags.some(isTagBlamed) ? [...problems, 'tags: is invalid (nil)'] : problems;
};

/** What OSM stores of an upload's fields. Throws the refusal that OSM would send. */
export const readUploadDetails = (fileName, { description = '', tags = '', visibility = '' }) => {
  const details = {
    name: fileName.replace(/[^A-Za-z0-9.]/gu, '_'),
    description: String(description),
    tags: splitTags(String(tags)),
    visibility,
  };
  const problems = findProblems(details);
  if (problems.length > 0) throw new Refusal(400, `Trace : ${problems.join(' ')}`);
  return details;
};
