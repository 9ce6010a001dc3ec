import { randomBytes } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { realpath, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { z } from 'zod';
import { flushFile, moveDurably } from '../files/durable';
import { OperatorError } from '../operator-error';
import { KEY_BYTES, Sealer } from './sealer';

const keyFileSchema = z
  .object({
    current: z.int(),
    keys: z.record(z.string(), z.base64().length(44)),
  })
  .refine(({ current, keys }) => current in keys);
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
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return keyFileSchema.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(`${file} is not a master key file. Replace it with your saved copy.`);
  }
}

export const currentKeyVersion = (file: string): number => readKeyFile(file).current;

/** Earlier keys stay, for the rows that are not rewrapped yet and for old backups. */
export async function addMasterKey(path: string): Promise<number> {
  // Replacing a link would leave the file that other processes read without the new key.
  const file = await realpath(path);
  const { keys } = readKeyFile(file);
  const current = Math.max(...Object.keys(keys).map(Number)) + 1;
  const content: KeyFile = {
    current,
    keys: { ...keys, [current]: randomBytes(KEY_BYTES).toString('base64') },
  };
  await writeFile(`${file}.new`, `${JSON.stringify(content, null, 2)}\n`, { mode: 0o600 });
  await flushFile(`${file}.new`);
  await moveDurably(`${file}.new`, file);
  return current;
}

/** The file is read again when a key is missing or one is needed for wrapping, so that a running server follows a rotation. */
export function readMasterKeys(file: string): MasterKeys {
  let { keys } = readKeyFile(file);
  const sealerFor = (version: number) => {
    if (!keys[version]) keys = readKeyFile(file).keys;
    return new Sealer(Buffer.from(keys[version] ?? '', 'base64'));
  };
  return {
    wrap(id, key) {
      const version = currentKeyVersion(file);
      return { master_version: version, wrapped: sealerFor(version).sealBytes(`key/${id}`, key) };
    },
    unwrap(id, { master_version, wrapped }) {
      try {
        return sealerFor(master_version).openBytes(`key/${id}`, wrapped);
      } catch {
        throw new OperatorError(`The master key at ${file} is not the one that this data was sealed with.`);
      }
    },
  };
}
