import { checkTraceDetails } from '@treadline/contract/trace-details.js';
import { describeError } from '../../rules/app-error.js';
import { toFaultError } from '../../services/upload/upload-errors.js';

/** What would block an upload of `{ description, tags, visibility }` as typed, by field. */
export const fieldErrors = (t, fields) =>
  Object.fromEntries(
    checkTraceDetails(fields).faults.map((fault) => [
      fault.field,
      describeError(t, toFaultError(fault)),
    ]),
  );
