import { randomBytes } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import { KEY_BYTES, Sealer } from './sealer';

const keyFileSchema = z.object({
  current: z.int(),
  keys: z.record(z.string(), z.base64().length(44)),
});
type KeyFile = z.infer<typeof keyFileSchema>;

export interface WrappedKey {
  master_version: number;
  wrapped: Buffer;
}

/** The numbered keys that wrap every other key. */
export interface MasterKeys {
  wrap(id: string, key: Buffer): WrappedKey;
  unwrap(id: string, key: WrappedKey): Buffer;
}

export function createKeyFileIfMissing(file: string): void {
  if (existsSync(file)) return;
  const content: KeyFile = { current: 1, keys: { 1: randomBytes(KEY_BYTES).toString('base64') } };
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const descriptor = openSync(file, 'wx', 0o600);
  writeFileSync(descriptor, `${JSON.stringify(content, null, 2)}\n`);
  fsyncSync(descriptor);
  closeSync(descriptor);
}

function readKeyFile(file: string): KeyFile {
  if (!existsSync(file)) {
    throw new OperatorError(
      `There is no master key at ${file}, and the data cannot be read without it. Put the key there, or set MASTER_KEY_FILE.`,
    );
  }
  const text = readFileSync(file, 'utf8');
  try {
    return keyFileSchema.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(`${file} is not a master key file. Replace it with your saved copy.`);
  }
}

export function readMasterKeys(file: string): MasterKeys {
  const { current, keys } = readKeyFile(file);
  const wrongKey = () =>
    new OperatorError(`The master key at ${file} is not the one that this data was sealed with.`);
  const sealerFor = (version: number) => {
    const key = keys[version];
    if (!key) throw wrongKey();
    return new Sealer(Buffer.from(key, 'base64'));
  };

  return {
    wrap: (id, key) => ({ master_version: current, wrapped: sealerFor(current).sealBytes(`key/${id}`, key) }),
    unwrap(id, { master_version, wrapped }) {
      try {
        return sealerFor(master_version).openBytes(`key/${id}`, wrapped);
      } catch {
        throw wrongKey();
      }
    },
  };
}
