import cors from 'cors';
import helmet from 'helmet';

const PREFLIGHT_LIFETIME_S = 7_200;

const forbidCaching = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

export const setHeaders = ({ config }) => [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // These govern pages, downloads and Flash, and this server sends only JSON.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  }),
  cors({
    origin: config.CORS_ORIGINS,
    methods: 'GET,POST,PUT,DELETE',
    maxAge: PREFLIGHT_LIFETIME_S,
  }),
  forbidCaching,
];
