import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
} from 'node:crypto';

const FORMAT = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;
export const SEAL_OVERHEAD = 1 + NONCE_BYTES + TAG_BYTES;

/**
 * AES-256-GCM under one key, stored as: format byte, nonce, ciphertext, tag.
 * `binding` names the record, so that ciphertext moved to another row does not open.
 */
export class Sealer {
  readonly #key: KeyObject;

  constructor(key: Buffer) {
    this.#key = createSecretKey(key);
  }

  /** For bytes that lie in several pieces, which are not copied into one. */
  sealPieces(binding: string, plain: Buffer[]): Buffer[] {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.#key, nonce).setAAD(Buffer.from(binding));
    const body = plain.map((piece) => cipher.update(piece));
    cipher.final();
    return [Buffer.of(FORMAT, ...nonce), ...body, cipher.getAuthTag()];
  }

  sealBytes(binding: string, plain: Buffer): Buffer {
    return Buffer.concat(this.sealPieces(binding, [plain]));
  }

  openBytes(binding: string, sealed: Buffer): Buffer {
    if (sealed[0] !== FORMAT) throw new Error('Unknown ciphertext format');
    const nonce = sealed.subarray(1, 1 + NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', this.#key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(Buffer.from(binding))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(1 + NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  }

  seal(binding: string, value: unknown): Buffer {
    return this.sealBytes(binding, Buffer.from(JSON.stringify(value)));
  }

  open<T>(binding: string, sealed: Buffer): T {
    return JSON.parse(this.openBytes(binding, sealed).toString());
  }

  /** An independent key for one purpose, such as one file. */
  derive(purpose: string, salt: Buffer | string = ''): Buffer {
    return Buffer.from(hkdfSync('sha256', this.#key, salt, purpose, KEY_BYTES));
  }
}
