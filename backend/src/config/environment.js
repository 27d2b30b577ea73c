import { z } from 'zod';

const text = () => z.string('is missing');

const webAddress = () =>
  z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .transform((address) => address.replace(/\/+$/, ''));

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const listOf = (item) =>
  text()
    .transform((list) => list.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(item).min(1, 'must not be an empty list'));

export const environmentSchema = z.object({
  DATABASE_URL: text(),
  JWT_SECRET: text().min(32, 'must be at least 32 characters long'),
  DATA_KEY: text().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  OSM_CLIENT_ID: text(),
  OSM_CLIENT_SECRET: text().optional(),
  OSM_URL: text().pipe(webAddress()),
  OSM_API_URL: text()
    .regex(/\/api\/0\.6\/?$/, 'must end in /api/0.6')
    .pipe(webAddress()),
  OAUTH_REDIRECT_URIS: listOf(z.url('must list URIs')).default(['treadline://auth']),
  CORS_ORIGINS: listOf(webAddress()).default([]),
  HOST: text().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4600),
  TRUSTED_PROXY_HOPS: wholeNumber(0, 10).optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 1_000).default(10),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(600),
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(120),
  OSM_TIMEOUT_MS: wholeNumber(100, 50_000).default(30_000),
  OSM_UPLOAD_TIMEOUT_MS: wholeNumber(100, 300_000).default(120_000),
  SHUTDOWN_GRACE_MS: wholeNumber(0, 600_000).default(25_000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

/** Reads the settings, or throws one error that names every missing or wrong one. */
export const readConfig = (env) => {
  const given = Object.keys(environmentSchema.shape).map((name) => [
    name,
    String(env[name] ?? '').trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
  throw new Error(`${problems.join('; ')}. See backend/.env.example.`);
};
