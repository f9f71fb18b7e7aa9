import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** Padding keeps a sealed value's length from hinting at what it holds. */
const PADDED_LENGTH = 128;

/**
 * What the server does with SECRET. It is all synchronous: WebCrypto would queue on the thread
 * pool behind photo resizing and password hashing.
 */
export interface Secrets {
  /** Encrypts and signs a JSON value. It opens only for the same `purpose`. */
  seal: (purpose: string, value: unknown) => string;
  /** Undefined for anything that `seal` did not make for this purpose. */
  open: (purpose: string, sealed: string) => unknown;
  keyedHash: (purpose: string, text: string) => string;
}

export function createSecrets(secret: string): Secrets {
  const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const sealKey = derive('seal');
  const hashKey = derive('hash');

  return {
    seal(purpose, value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, iv).setAAD(Buffer.from(purpose));
      const text = cipher.update(JSON.stringify(value).padEnd(PADDED_LENGTH));
      cipher.final();
      return Buffer.concat([iv, cipher.getAuthTag(), text]).toString('base64url');
    },

    open(purpose, sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      // Base64 decoding forgives stray characters, which would let an altered value through.
      if (bytes.toString('base64url') !== sealed) return undefined;
      try {
        const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, IV_BYTES), {
          authTagLength: TAG_BYTES,
        })
          .setAAD(Buffer.from(purpose))
          .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
        const text = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
        decipher.final();
        return JSON.parse(text.toString()) as unknown;
      } catch {
        return undefined;
      }
    },

    keyedHash: (purpose, text) =>
      createHmac('sha256', hashKey).update(`${purpose}\0${text}`).digest('base64url'),
  };
}
