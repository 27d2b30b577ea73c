import express from 'express';
import { CLIENT, LOGINS } from '../accounts.js';
import { isSameRedirect, meetsChallenge } from '../grants.js';
import { rememberedLogin, rememberLogin } from '../login-cookie.js';
import { sendPage } from '../pages/layout.js';
import { authorizationErrorPage, loginPage } from '../pages/login-page.js';

const TOKEN_ERRORS = {
  invalid_request: [400, 'The request is missing a required parameter.'],
  invalid_grant: [400, 'The authorization grant is invalid, expired, revoked or does not match.'],
  unsupported_grant_type: [400, 'The authorization grant type is not supported.'],
  invalid_client: [401, 'Client authentication failed.'],
  unauthorized_client: [403, 'You are not authorized to revoke this token.'],
};

const sendTokenError = (response, error) => {
  const [status, description] = TOKEN_ERRORS[error];
  response.status(status).json({ error, error_description: description });
};

/** As in Rails, the last of a repeated parameter counts. */
const readParameters = (source = {}) =>
  Object.fromEntries(Object.entries(source).map(([name, value]) => [name, [value].flat().at(-1)]));

const scopesOf = ({ scope = '' }) => [...new Set(scope.split(' ').filter(Boolean))];

const findAuthorizationProblem = (parameters) => {
  const scopes = scopesOf(parameters);
  if (parameters.client_id !== CLIENT.id) return 'The client is unknown.';
  if (!CLIENT.redirectUris.some((uri) => isSameRedirect(uri, parameters.redirect_uri ?? ''))) {
    return 'The redirect URI is not one that the client registered.';
  }
  if (parameters.response_type !== 'code') return 'The response type must be "code".';
  if (scopes.length === 0 || !scopes.every((scope) => CLIENT.scopes.includes(scope))) {
    return 'The requested scope is missing, or not one that the client registered.';
  }
  if (parameters.code_challenge && !['S256', 'plain'].includes(parameters.code_challenge_method)) {
    return 'The code challenge method must be plain or S256.';
  }
  return null;
};

const redirectToClient = (response, { redirect_uri: redirectUri, state }, result) =>
  response.redirect(
    `${redirectUri}?${new URLSearchParams({ ...result, ...(state && { state }) })}`,
  );

const readClient = (request, parameters) => {
  const [, basic] = /^Basic (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  return basic
    ? Buffer.from(basic, 'base64').toString().split(':')
    : [parameters.client_id, parameters.client_secret];
};

const requireForm = (request, response, next) =>
  request.is('urlencoded') ? next() : response.status(415).json({});

/** With a `clientSecret` the client is confidential, and without one it is public. */
export const createOauthRoutes = ({ endpoint, grants, clientSecret }) => {
  const isOurClient = ([id, secret]) => id === CLIENT.id && (secret || undefined) === clientSecret;

  const authorize = (request, response, parameters) => {
    const problem = findAuthorizationProblem(parameters);
    if (problem) return sendPage(response.status(400), authorizationErrorPage(problem));
    if (parameters.deny) {
      return redirectToClient(response, parameters, {
        error: 'access_denied',
        error_description: 'The resource owner or authorization server denied the request.',
      });
    }
    const scopes = scopesOf(parameters);
    // A browser that is logged in, and has approved the app before, is shown no page at all.
    const login = parameters.login_hint ?? rememberedLogin(request);
    if (!LOGINS.includes(login)) return sendPage(response, loginPage({ parameters, scopes }));
    rememberLogin(response, login);
    const code = grants.issueCode({
      login,
      scopes,
      redirectUri: parameters.redirect_uri,
      challenge: parameters.code_challenge,
      challengeMethod: parameters.code_challenge_method,
    });
    return redirectToClient(response, parameters, { code });
  };

  const findExchangeError = (request, parameters) => {
    const { code, code_verifier: verifier, redirect_uri: redirectUri } = parameters;
    const grant = grants.findCode(code);
    if (!parameters.grant_type) return 'invalid_request';
    if (parameters.grant_type !== 'authorization_code') return 'unsupported_grant_type';
    if (!code || !redirectUri || (grant?.challenge && !verifier)) return 'invalid_request';
    if (!isOurClient(readClient(request, parameters))) return 'invalid_client';
    const isValid =
      grant && isSameRedirect(grant.redirectUri, redirectUri) && meetsChallenge(grant, verifier);
    return isValid ? null : 'invalid_grant';
  };

  const exchange = (request, response) => {
    const parameters = readParameters(request.body);
    const error = findExchangeError(request, parameters);
    if (error) return sendTokenError(response, error);
    const token = grants.redeemCode(parameters.code);
    return response.set('Cache-Control', 'no-store').json({
      access_token: token.value,
      token_type: 'Bearer',
      scope: token.scope,
      created_at: Math.floor(token.createdAtMs / 1000),
    });
  };

  const revoke = (request, response) => {
    const parameters = readParameters(request.body);
    if (!isOurClient(readClient(request, parameters))) {
      return sendTokenError(response, 'unauthorized_client');
    }
    grants.revokeToken(parameters.token);
    return response.json({});
  };

  const form = [requireForm, express.urlencoded()];
  return express
    .Router()
    .get('/authorize', endpoint('authorize'), (request, response) =>
      authorize(request, response, readParameters(request.query)),
    )
    .post('/authorize', form, (request, response) =>
      authorize(request, response, readParameters(request.body)),
    )
    .post('/token', endpoint('token'), form, exchange)
    .post('/revoke', endpoint('revoke'), form, revoke);
};
