import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import { createKeyFileIfMissing, readMasterKeys } from './master-key';
import { KEY_BYTES, Sealer } from './sealer';

const SERVER_KEY_ID = 'server';

export interface Keys {
  /** Seals what belongs to no owner yet, and is the root of the server's signing keys. */
  server: Sealer;
  forOwner(db: Db, ownerId: string): Promise<Sealer>;
  /** `insertOwner` stores the owner's row, which needs the key and which the key's row refers to. */
  createForOwner(trx: Db, ownerId: string, insertOwner: (sealer: Sealer) => Promise<unknown>): Promise<void>;
  /** A keyed hash: for codes, for signed links, and for finding an address without storing it in clear. */
  digest(purpose: string, text: string): string;
  matches(purpose: string, text: string, digest: string): boolean;
}

export async function openKeys(db: Db, masterKeyFile: string): Promise<Keys> {
  const findKey = (db: Db, id: string) => db.selectFrom('data_keys').selectAll().where('id', '=', id);

  const isFirstStart = !(await findKey(db, SERVER_KEY_ID).executeTakeFirst());
  if (isFirstStart) createKeyFileIfMissing(masterKeyFile);
  const master = readMasterKeys(masterKeyFile);
  if (isFirstStart) {
    await db
      .insertInto('data_keys')
      .values({ id: SERVER_KEY_ID, owner_id: null, ...master.wrap(SERVER_KEY_ID, randomBytes(KEY_BYTES)) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const load = async (db: Db, id: string) =>
    new Sealer(master.unwrap(id, await findKey(db, id).executeTakeFirstOrThrow()));
  const server = await load(db, SERVER_KEY_ID);
  const digestKey = server.derive('digests');
  const digest = (purpose: string, text: string) =>
    createHmac('sha256', digestKey).update(`${purpose}\0${text}`).digest('base64url');
  const ownerKeys = new LRUCache<string, Sealer>({ max: 5_000 });

  return {
    server,
    digest,
    matches(purpose, text, given) {
      const [expected, actual] = [Buffer.from(digest(purpose, text)), Buffer.from(given)];
      return expected.length === actual.length && timingSafeEqual(expected, actual);
    },
    async forOwner(db, ownerId) {
      const sealer = ownerKeys.get(ownerId) ?? (await load(db, ownerId));
      ownerKeys.set(ownerId, sealer);
      return sealer;
    },
    async createForOwner(trx, ownerId, insertOwner) {
      const key = randomBytes(KEY_BYTES);
      await insertOwner(new Sealer(key));
      await trx
        .insertInto('data_keys')
        .values({ id: ownerId, owner_id: ownerId, ...master.wrap(ownerId, key) })
        .execute();
    },
  };
}
