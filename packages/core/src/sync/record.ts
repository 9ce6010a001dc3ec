import { z } from 'zod';
import { limits } from '../limits';
import { assetFieldsSchema, valuePointSchema } from '../register/asset';
import { documentFieldsSchema, ownFileSchema } from '../register/document';
import { PREFERENCES_ID, preferencesSchema } from '../register/preferences';
import { idSchema } from '../text/schemas';

/** When a field was written, in server-corrected milliseconds. */
const stampSchema = z.int().min(0);
const stampsSchema = z.record(z.string(), stampSchema);

const stampedPointSchema = valuePointSchema.extend({ stamp: stampSchema });
const removedPointSchema = z.strictObject({ id: idSchema, removed: z.literal(true) });
export type StampedPoint = z.infer<typeof stampedPointSchema>;
export type PointEntry = StampedPoint | z.infer<typeof removedPointSchema>;

// Value points travel inside their asset: 500 assets with five years of history are 500 rows, not 30,000.
const assetRecordSchema = z.strictObject({
  type: z.literal('asset'),
  id: idSchema,
  fields: assetFieldsSchema.partial(),
  stamps: stampsSchema,
  points: z
    .array(
      z.union(
        [stampedPointSchema, removedPointSchema],
        'A value point needs an id, an amount, a currency, a date and a stamp.',
      ),
    )
    .max(2 * limits.valuePointsPerAsset)
    .optional(),
  deleted: z.literal(true).optional(),
});

const documentChangeSchema = z.strictObject({
  type: z.literal('document'),
  id: idSchema,
  fields: documentFieldsSchema.partial(),
  stamps: stampsSchema,
  deleted: z.literal(true).optional(),
});

const preferencesRecordSchema = z.strictObject({
  type: z.literal('preferences'),
  id: z.literal(PREFERENCES_ID),
  fields: preferencesSchema.partial(),
  stamps: stampsSchema,
});

const sharedSchemas = [assetRecordSchema, preferencesRecordSchema] as const;

/** A change is a record that holds only what was edited. Merging it twice does no harm. */
export const changeSchema = z
  .discriminatedUnion('type', [...sharedSchemas, documentChangeSchema])
  .refine(({ fields, stamps }) => Object.keys(fields).sort().join() === Object.keys(stamps).sort().join(), {
    path: ['stamps'],
    error: 'Give each field a stamp, and no others.',
  });

export const recordSchema = z.discriminatedUnion('type', [
  ...sharedSchemas,
  documentChangeSchema.extend({ file: ownFileSchema.optional() }),
]);
export type SyncRecord = z.infer<typeof recordSchema> & { deleted?: true };
export type RecordType = SyncRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;
export type AssetRecord = RecordOf<'asset'>;
export type DocumentRecord = RecordOf<'document'>;

export const keyOf = (record: { type: string; id: string }): string => `${record.type}/${record.id}`;
