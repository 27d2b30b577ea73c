import morgan from 'morgan';

/** A URL can hold a map area, or anything else, so only a known route's name is ever logged. */
const KNOWN_ROUTE = /^\/(account|auth\/callback|auth\/signout|health|nearby|sync|traces)\b/;

const formatLine = (tokens, req, res) => {
  const route = KNOWN_ROUTE.exec(req.originalUrl)?.[0] ?? '(unknown route)';
  if (!res.headersSent) return `${req.method} ${route} (the client left)`;
  return `${req.method} ${route} ${res.statusCode} ${tokens['response-time'](req, res, 0)} ms`;
};

export const logRequests = ({ log }) =>
  morgan(formatLine, { stream: { write: (line) => log.info(line.trimEnd()) } });
