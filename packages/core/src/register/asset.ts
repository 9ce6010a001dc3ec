import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { limits } from '../limits';
import { moneySchema } from '../money/money';
import { idSchema, lineSchema, paragraphSchema } from '../text/schemas';
import { assetKinds } from './kinds';

export const assetFieldsSchema = z.strictObject({
  kind: z.enum(assetKinds, 'Choose a kind.'),
  name: lineSchema(limits.nameLength, 'Enter a name.'),
  institution: lineSchema(limits.nameLength),
  referenceLast4: z.string().max(4, 'Send only the last four characters of the reference.'),
  isLiability: z.boolean(),
  insured: moneySchema.nullable(),
  policyEndDate: calendarDateSchema.nullable(),
  beneficiaryNote: paragraphSchema(limits.textLength),
  locationText: lineSchema(limits.lineLength),
  notes: paragraphSchema(limits.textLength),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

/** What a field reads as until it is first set. */
export const blankAsset: AssetFields = {
  kind: 'other',
  name: '',
  institution: '',
  referenceLast4: '',
  isLiability: false,
  insured: null,
  policyEndDate: null,
  beneficiaryNote: '',
  locationText: '',
  notes: '',
};

/** What an asset was worth, or what was owed, on one day. */
export const valuePointSchema = moneySchema.extend({
  id: idSchema,
  date: calendarDateSchema,
  /** Orders the points of one day, so that correcting an earlier one does not make it current. */
  rank: z.int().min(0).max(limits.valuePointsPerAsset).optional(),
});
export type ValuePoint = z.infer<typeof valuePointSchema>;

export interface Asset extends AssetFields {
  id: string;
  /** Oldest first. */
  history: ValuePoint[];
  /** The point with the latest date; null if devices have between them removed every point. */
  current: ValuePoint | null;
}
