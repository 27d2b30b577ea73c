import express from 'express';
import { sendPage } from './pages/layout.js';
import { logoutPage } from './pages/login-page.js';

const COOKIE = 'osm_login';
// Only sign-in sees it: a link from the app may open in another browser, which is logged out.
const SCOPE = { path: '/oauth2', httpOnly: true };

export const rememberLogin = (response, login) => response.cookie(COOKIE, login, SCOPE);

export const rememberedLogin = (request) =>
  new URLSearchParams(request.get('Cookie')?.replaceAll('; ', '&')).get(COOKIE);

/** As at OpenStreetMap, logging out takes a tap, and then goes on to a path of the site. */
export const logoutRoutes = express
  .Router()
  .get('/logout', ({ query }, response) => sendPage(response, logoutPage(query.referer ?? '/')))
  .post('/logout', express.urlencoded(), ({ body }, response) =>
    response.clearCookie(COOKIE, SCOPE).redirect(/^\/\w/.test(body?.referer) ? body.referer : '/'),
  );
