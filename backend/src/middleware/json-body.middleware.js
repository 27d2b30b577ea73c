import express from 'express';
import { MAX_JSON_BYTES } from '../config/limits.js';
import { ApiError, invalidField } from '../utils/api-error.js';

const parseJson = express.json({ limit: MAX_JSON_BYTES });

const notJson = () => invalidField('body', 'must be a JSON object, sent as application/json');

const tooLarge = () =>
  new ApiError('too_large', `body: must be at most ${MAX_JSON_BYTES / 1e6} MB`, { field: 'body' });

/** The parser's own errors quote the body, and it reads all of an oversized one before failing. */
export const readJsonBody = (req, res, next) => {
  if (Number(req.get('Content-Length')) > MAX_JSON_BYTES) throw tooLarge();
  parseJson(req, res, (error) => {
    if (error?.status === 413) next(tooLarge());
    else next(error || !req.body ? notJson() : undefined);
  });
};
