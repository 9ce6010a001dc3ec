import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

// The folder holds one subfolder for each backup, named after its time, with the database and a manifest.
// The files of all backups lie once in files/, under the hashes of their ciphertext.

export const MANIFEST = 'manifest.json';
const sha256 = z.hex().length(64);

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.int(),
  database: sha256,
  /** By `ownerId/documentId`. */
  files: z.record(z.string().regex(/^[\w-]+\/[\w-]+$/), z.object({ sha256, reservedAt: z.int() })),
  /** Files that were damaged or missing when it was made, and that no earlier backup had. */
  lacking: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const nameOfBackup = (instant: number): string =>
  new Date(instant).toISOString().replace(/[:.]/g, '-');

export const pooledPath = (backupDir: string, hash: string): string => join(backupDir, 'files', hash);

/** Oldest first. One that was cut short still has its draft's name, and is not listed. */
export const listBackups = async (backupDir: string): Promise<string[]> =>
  (await readdir(backupDir).catch(() => []))
    .filter((name) => /^\d{4}-[\dT-]+Z$/.test(name))
    .sort()
    .map((name) => join(backupDir, name));

/** One that a wrong clock dated in the future is passed over, or no other would be due until then. */
export const newestBackup = async (backupDir: string, now: number): Promise<string | undefined> =>
  (await listBackups(backupDir)).findLast((backup) => backup <= join(backupDir, nameOfBackup(now)));

/** Undefined if there is none, or it cannot be read. */
export async function newestManifest(backupDir: string, now: number): Promise<Manifest | undefined> {
  const newest = await newestBackup(backupDir, now);
  return newest ? readManifest(newest).catch(() => undefined) : undefined;
}

export const readManifest = (backup: string): Promise<Manifest> =>
  readFile(join(backup, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() =>
      Promise.reject(
        new OperatorError(
          `${backup} is no backup that this version can read: its ${MANIFEST} is missing, damaged or newer.`,
        ),
      ),
    );

export async function hashOf(content: AsyncIterable<Buffer>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}

/** Null if it cannot be read. */
export const hashOfFile = (path: string): Promise<string | null> =>
  hashOf(createReadStream(path)).catch(() => null);
