const LEVELS = ['info', 'warn', 'error'];

/** Parsers and drivers quote their input in an error's message, so the message is left out. */
const describeError = (error) => ({
  kind: error.name,
  code: error.code,
  frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

/** Writes one JSON object a line. */
export const createLogger = ({ config }) => {
  const isOn = (level) => LEVELS.indexOf(level) >= LEVELS.indexOf(config.LOG_LEVEL);

  const writerFor = (level) => (message, error) => {
    if (!isOn(level)) return;
    const entry = { time: new Date(), level, message, error: error && describeError(error) };
    process.stdout.write(`${JSON.stringify(entry)}\n`);
  };

  return Object.fromEntries(LEVELS.map((level) => [level, writerFor(level)]));
};
