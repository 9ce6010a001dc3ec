import type { RecordType } from '@organizer/core/sync/record';
import { prepared } from '../platform/db/prepared';

export type Usage = { bytes: number; assets: number; documents: number };
type RecordKey = { ownerId: string; type: RecordType; id: string };

export const lockRegister = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .insertInto('registers')
    .values({ owner_id: ownerId, seq: 0, bytes: 0, assets: 0, documents: 0 })
    .onConflict((conflict) =>
      conflict.column('owner_id').doUpdateSet((row) => ({ seq: row.ref('registers.seq') })),
    )
    .returning(['seq', 'bytes', 'assets', 'documents']),
);

export const updateRegister = prepared(
  (db, { ownerId, seq, bytes, assets, documents }: Usage & { ownerId: string; seq: number }) =>
    db
      .updateTable('registers')
      .set({ seq, bytes, assets, documents, review_at: 0 })
      .where('owner_id', '=', ownerId),
);

export const findRecordRow = prepared((db, { ownerId, type, id }: RecordKey) =>
  db
    .selectFrom('records')
    .select(['bytes', 'sealed'])
    .where('owner_id', '=', ownerId)
    .where('type', '=', type)
    .where('id', '=', id),
);

export const storeRecordRow = prepared(
  (
    db,
    { ownerId, type, id, seq, bytes, sealed }: RecordKey & { seq: number; bytes: number; sealed: Buffer },
  ) =>
    db
      .insertInto('records')
      .values({ owner_id: ownerId, type, id, seq, bytes, sealed })
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'type', 'id']).doUpdateSet({ seq, bytes, sealed }),
      ),
);
