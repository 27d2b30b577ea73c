import { createHash, randomBytes } from 'node:crypto';

const CODE_LIFETIME_MS = 600_000;

const newSecret = () => randomBytes(32).toString('base64url');

export const s256Challenge = (verifier) =>
  createHash('sha256').update(verifier).digest('base64url');

const withoutLoopbackPort = (uri) => uri.replace(/^(http:\/\/127\.0\.0\.1):\d+(?=\/)/, '$1');

/** A native app cannot choose its loopback port, so that alone is ignored (RFC 8252, 7.3). */
export const isSameRedirect = (a, b) => withoutLoopbackPort(a) === withoutLoopbackPort(b);

export const meetsChallenge = ({ challenge, challengeMethod }, verifier) => {
  if (!challenge) return !verifier;
  return challenge === (challengeMethod === 'S256' ? s256Challenge(verifier) : verifier);
};

/** Authorization codes and the access tokens that they are exchanged for. */
export const createGrants = () => {
  const codes = new Map();
  const tokens = new Map();

  const issueCode = (grant) => {
    const code = newSecret();
    codes.set(code, { ...grant, expiresAtMs: Date.now() + CODE_LIFETIME_MS });
    return code;
  };

  const findCode = (code) => {
    const grant = codes.get(code);
    return grant?.expiresAtMs > Date.now() ? grant : undefined;
  };

  /** The same user and scopes get the same token back, so a user's devices share one. */
  const issueToken = (login, scopes) => {
    const scope = [...scopes].sort().join(' ');
    const existing = [...tokens.values()].find((it) => it.login === login && it.scope === scope);
    const token = existing ?? { value: newSecret(), login, scope, createdAtMs: Date.now() };
    tokens.set(token.value, token);
    return token;
  };

  const redeemCode = (code) => {
    const { login, scopes } = codes.get(code);
    codes.delete(code);
    return issueToken(login, scopes);
  };

  const revokeTokens = (login) => {
    for (const token of tokens.values()) if (token.login === login) tokens.delete(token.value);
  };

  return {
    issueCode,
    findCode,
    redeemCode,
    issueToken,
    findToken: (value) => tokens.get(value),
    revokeToken: (value) => tokens.delete(value),
    revokeTokens,
  };
};
