import { AppError } from '../rules/app-error.js';

const STACK_FRAME = /^\s+at /;

/** A message can quote a position, a note or a token, so only the frames are kept. */
const framesOf = (error) =>
  String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .join('\n');

/**
 * Gives `reportError`, which takes any error that was caught. An AppError is a failure that we
 * foresaw. Anything else is a bug, and is sent once in a process, however often it recurs.
 */
export const createErrorReporter = ({ crashReports }) => {
  const reported = new Set();
  return (error) => {
    if (error instanceof AppError) return;
    const report = { kind: error?.name ?? typeof error, stack: framesOf(error) };
    if (reported.has(report.kind + report.stack)) return;
    reported.add(report.kind + report.stack);
    crashReports.recordError(report);
  };
};
