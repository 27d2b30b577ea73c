import { finished } from 'node:stream';
import multer from 'multer';
import { MAX_UPLOAD_BYTES } from '../../config/limits.js';
import { invalidField } from '../../utils/api-error.js';
import { fileTooLarge } from './spool.js';

const FORM_LIMITS = { files: 1, fields: 8, parts: 9, fieldSize: 128_000, fieldNestingDepth: 0 };
const MAX_FORM_BYTES = MAX_UPLOAD_BYTES + FORM_LIMITS.fields * FORM_LIMITS.fieldSize;

const describeFormFault = (error) =>
  error instanceof multer.MulterError
    ? invalidField(error.field ?? 'body', error.message.toLowerCase())
    : invalidField('body', 'must be complete multipart/form-data');

const parseForm = (req, res, spool) =>
  new Promise((resolve, reject) => {
    const storage = {
      _handleFile: (_req, { stream }, done) =>
        // The spool must not destroy the stream: multer would report that as a broken form.
        spool.fill(stream.iterator({ destroyOnReturn: false })).then(
          (file) => done(null, file),
          (error) => {
            // Multer would first read the rest of the request, however long that is.
            reject(stream.errored ? describeFormFault(error) : error);
            done(error);
          },
        ),
      _removeFile: (_req, _file, done) => done(),
    };
    const parse = multer({ storage, limits: FORM_LIMITS }).single('file');
    parse(req, res, (error) => (error ? reject(describeFormFault(error)) : resolve()));
    // Multer never calls back for a client that left before it began.
    finished(req, (error) => error && reject(describeFormFault(error)));
  });

/** Reads a multipart request, whose file goes into the spool. Resolves to `{ fields, file }`. */
export const readUploadForm = async (req, res, spool) => {
  if (Number(req.get('Content-Length')) > MAX_FORM_BYTES) throw fileTooLarge();
  await parseForm(req, res, spool);
  if (!req.file) throw invalidField('file', 'must be a file part of a multipart/form-data body');
  return { fields: req.body, file: req.file };
};
