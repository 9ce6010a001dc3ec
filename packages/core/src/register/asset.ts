import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { limits } from '../limits';
import { type Decimal, ONE, toDecimal } from '../money/decimal';
import { moneySchema } from '../money/money';
import { idSchema, lineSchema, paragraphSchema } from '../text/schemas';
import { assetKinds } from './kinds';

export const assetFieldsSchema = z.strictObject({
  kind: z.enum(assetKinds, 'Choose a kind.'),
  name: lineSchema(limits.nameLength, 'Enter a name.'),
  institution: lineSchema(limits.nameLength),
  referenceLast4: z.string().max(4, 'Send only the last four characters of the reference.'),
  isLiability: z.boolean(),
  sharePercent: z
    .string()
    .regex(/^(?!0*\.?0*$)(100|\d{1,2}(\.\d{1,4})?)$/, 'Enter a share above 0 and up to 100.'),
  /** For a liability: the asset that it is secured on. */
  securedOn: idSchema.nullable(),
  /** From this day on the asset counts as nothing. Its past stays as it was. */
  closedOn: calendarDateSchema.nullable(),
  insured: moneySchema.nullable(),
  policyEndDate: calendarDateSchema.nullable(),
  beneficiaryNote: paragraphSchema(limits.textLength),
  locationText: lineSchema(limits.lineLength),
  notes: paragraphSchema(limits.textLength),
  whoToCall: lineSchema(limits.lineLength),
  instructions: paragraphSchema(limits.textLength),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

/** What a field reads as until it is first set. */
export const blankAsset: AssetFields = {
  kind: 'other',
  name: '',
  institution: '',
  referenceLast4: '',
  isLiability: false,
  sharePercent: '100',
  securedOn: null,
  closedOn: null,
  insured: null,
  policyEndDate: null,
  beneficiaryNote: '',
  locationText: '',
  notes: '',
  whoToCall: '',
  instructions: '',
};

/** What the whole asset was worth, or the whole debt came to, on one day. */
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

/** A change to one asset, before it is stamped. */
export interface AssetEdit {
  id: string;
  fields?: Partial<AssetFields>;
  points?: ValuePoint[];
  removedPointIds?: string[];
  isDeleted?: true;
}

/** Cut on the device, so that the rest of a reference is never stored or sent. */
export const lastFourOf = (reference: string): string => reference.replace(/[\s.\-/•]/g, '').slice(-4);

export const isOwnedWhole = ({ sharePercent }: Pick<Asset, 'sharePercent'>): boolean =>
  sharePercent === '100';

/** What is owed is negative. */
export const signedAmount = ({ isLiability }: Pick<Asset, 'isLiability'>, amount: string): Decimal =>
  isLiability ? -toDecimal(amount) : toDecimal(amount);

/** A value as it counts toward net worth: signed, and only the owner's share of it. */
export const countedAmount = (asset: Pick<Asset, 'isLiability' | 'sharePercent'>, amount: string): Decimal =>
  isOwnedWhole(asset)
    ? signedAmount(asset, amount)
    : (signedAmount(asset, amount) * toDecimal(asset.sharePercent)) / (100n * ONE);
