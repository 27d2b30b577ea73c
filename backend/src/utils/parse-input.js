import { invalidField } from './api-error.js';

/** Returns what a zod schema makes of the input, or throws a 400 naming the first bad field. */
export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const [{ path, keys = [], message }] = error.issues;
  throw invalidField([...path, ...keys.slice(0, 1)].join('.') || 'body', message);
};
