import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
/** A sealed value is: the format's version (1 byte), nonce (12), tag (16), ciphertext. */
const FORMAT_VERSION = 1;
const NONCE_START = 1;
const TAG_START = 13;
const CIPHERTEXT_START = 29;

/** Everything that is done with DATA_KEY. Each job has a key of its own, derived from it. */
export const createVault = ({ config }) => {
  const deriveKey = (job) =>
    createSecretKey(hkdfSync('sha256', Buffer.from(config.DATA_KEY, 'hex'), '', job, 32));
  const sealingKey = deriveKey('sealing');
  const fingerprintKey = deriveKey('fingerprint');
  const publishingKey = deriveKey('publishing');
  const hmac = (key, text) => createHmac('sha256', key).update(text).digest('hex');

  return {
    /** The user's id is authenticated too, so a value copied to another row does not open. */
    seal: (userId, text) => {
      const nonce = randomBytes(TAG_START - NONCE_START);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(`${userId}`));
      const ciphertext = [cipher.update(text), cipher.final()];
      return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ...ciphertext]);
    },

    open: (userId, sealed) => {
      if (sealed[0] !== FORMAT_VERSION) throw new RangeError('Unknown format of sealed data');
      const decipher = createDecipheriv(CIPHER, sealingKey, sealed.subarray(NONCE_START, TAG_START))
        .setAAD(Buffer.from(`${userId}`))
        .setAuthTag(sealed.subarray(TAG_START, CIPHERTEXT_START));
      const bytes = decipher.update(sealed.subarray(CIPHERTEXT_START));
      decipher.final();
      return bytes.toString();
    },

    /** Stands for a token, a network address or a map area in a table without revealing it. */
    fingerprint: (text) => hmac(fingerprintKey, text),

    /**
     * Derived, not drawn, so that it is the same after the user deletes their data and returns.
     * Two different publishing circles around one home would narrow down where it is.
     */
    publishingSecret: (userId) => hmac(publishingKey, `${userId}`),
  };
};
