import { z } from 'zod';
import type { Converter } from '../money/convert';
import { toDecimalText } from '../money/decimal';
import { type Asset, countedAmount } from '../register/asset';
import { storedFileSchema } from '../register/document';
import { assetGroups, assetKinds, groupOf } from '../register/kinds';
import type { Register } from '../register/register';
import { assetFilter, type Disclosure } from './disclosure';

const money = z.object({ amount: z.string(), currency: z.string() });

const sharedAssetSchema = z.object({
  id: z.string(),
  kind: z.enum(assetKinds),
  isLiability: z.boolean(),
  name: z.string(),
  institution: z.string(),
  referenceLast4: z.string(),
  values: z
    .object({
      sharePercent: z.string(),
      /** The whole; `converted` is the owner's share. */
      current: money.extend({ date: z.string() }).nullable(),
      converted: money.nullable(),
      insured: money.nullable(),
      policyEndDate: z.string().nullable(),
    })
    .optional(),
  notes: z
    .object({
      notes: z.string(),
      beneficiaryNote: z.string(),
      locationText: z.string(),
      whoToCall: z.string(),
      instructions: z.string(),
    })
    .optional(),
});
export type SharedAsset = z.infer<typeof sharedAssetSchema>;

export const packageSchema = z.object({
  message: z.string(),
  /** A record is damaged on the server. Nobody can tell whether it belonged here. */
  isIncomplete: z.boolean().optional(),
  assets: z.array(sharedAssetSchema),
  documents: z.array(storedFileSchema.extend({ id: z.string(), title: z.string() })),
});
export type Package = z.infer<typeof packageSchema>;

function valuesOf(
  { current, insured, policyEndDate, sharePercent }: Asset,
  baseCurrency: string,
  convert: Converter,
) {
  const converted =
    current && current.currency !== baseCurrency
      ? convert(countedAmount({ isLiability: false, sharePercent }, current.amount), current.currency)
      : null;
  return {
    sharePercent,
    current: current && { amount: current.amount, currency: current.currency, date: current.date },
    converted: converted === null ? null : { amount: toDecimalText(converted), currency: baseCurrency },
    insured,
    policyEndDate,
  };
}

/** All that a contact may see, for the preview, the release page and each download. Fields are copied by name. */
export function buildPackage(register: Register, disclosure: Disclosure, convert: Converter): Package {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const assets = [...register.assets.values()]
    .filter(assetFilter(disclosure))
    // Never by value: the order would give the amounts away.
    .sort(
      (a, b) => assetGroups.indexOf(groupOf(a)) - assetGroups.indexOf(groupOf(b)) || compare(a.name, b.name),
    )
    .map((asset): SharedAsset => {
      const { id, kind, isLiability, name, institution, referenceLast4 } = asset;
      const { notes, beneficiaryNote, locationText, whoToCall, instructions } = asset;
      return {
        ...{ id, kind, isLiability, name, institution, referenceLast4 },
        ...(disclosure.includeValues && {
          values: valuesOf(asset, register.preferences.baseCurrency, convert),
        }),
        ...(disclosure.includeNotes && {
          notes: { notes, beneficiaryNote, locationText, whoToCall, instructions },
        }),
      };
    });
  const documents = [...new Set(disclosure.documentIds)]
    .flatMap((id) => {
      const { title = '', file } = register.documents.get(id) ?? {};
      return file ? [{ id, title, mimeType: file.mimeType, sizeBytes: file.sizeBytes }] : [];
    })
    .sort((a, b) => compare(a.title, b.title));
  return { message: disclosure.message, assets, documents };
}
