import { createHash, randomBytes } from 'node:crypto';

const CODE_LIFETIME_MS = 600_000;

const digest = (text) => createHash('sha256').update(text).digest('base64url');

export const s256Challenge = digest;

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
  let revocationCount = 0;

  const issueCode = (grant) => {
    const code = randomBytes(32).toString('base64url');
    codes.set(code, { ...grant, expiresAtMs: Date.now() + CODE_LIFETIME_MS });
    return code;
  };

  const findCode = (code) => {
    const grant = codes.get(code);
    return grant?.expiresAtMs > Date.now() ? grant : undefined;
  };

  /**
   * The same user and scopes get the same token back, so a user's devices share one. Its value is
   * derived, not drawn, so that restarting the stand-in need not sign a developer out.
   */
  const issueToken = (login, scopes) => {
    const scope = [...scopes].sort().join(' ');
    const existing = [...tokens.values()].find((it) => it.login === login && it.scope === scope);
    const value = digest(`${login} ${scope} ${revocationCount}`);
    const token = existing ?? { value, login, scope, createdAtMs: Date.now() };
    tokens.set(token.value, token);
    return token;
  };

  const redeemCode = (code) => {
    const { login, scopes } = codes.get(code);
    codes.delete(code);
    return issueToken(login, scopes);
  };

  const revokeToken = (value) => {
    if (tokens.delete(value)) revocationCount += 1;
  };

  const revokeTokens = (login) => {
    for (const token of tokens.values()) if (token.login === login) revokeToken(token.value);
  };

  return {
    issueCode,
    findCode,
    redeemCode,
    issueToken,
    findToken: (value) => tokens.get(value),
    revokeToken,
    revokeTokens,
  };
};
