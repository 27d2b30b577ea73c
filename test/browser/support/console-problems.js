// Chromium's own remarks: on drawing without a graphics card, and on any reply that is not a 2xx.
const NOT_OURS = [/GL Driver Message|software WebGL/, /^Failed to load resource/];

/** Collects the errors and warnings of every page in a browser context. */
export const watchConsole = (context) => {
  const allowed = [...NOT_OURS];
  const messages = [];
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });
  context.on('weberror', (failure) =>
    messages.push(failure.error().stack || String(failure.error())),
  );
  return {
    allowConsole: (pattern) => allowed.push(pattern),
    consoleProblems: () =>
      messages.filter((text) => !allowed.some((pattern) => pattern.test(text))),
  };
};
