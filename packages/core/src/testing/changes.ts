import type { AssetFields, ValuePoint } from '../register/asset';
import type { DocumentFields } from '../register/document';
import type { AssetRecord, DocumentRecord } from '../sync/record';
import { stampAll } from '../sync/stamps';

type Valuation = Partial<Pick<ValuePoint, 'amount' | 'currency' | 'date'>>;

export const pointChange = (point: Partial<ValuePoint> = {}, stamp = 1) => ({
  id: crypto.randomUUID(),
  amount: '5000',
  currency: 'EUR',
  date: '2027-01-04',
  ...point,
  stamp,
});

export const assetEdit = (id: string, fields: Partial<AssetFields>, stamp = 2): AssetRecord => ({
  type: 'asset',
  id,
  fields,
  stamps: stampAll(fields, stamp),
});

/** A whole new asset: by default, a bank account called Savings that holds EUR 5,000. */
export function newAsset(
  {
    amount = '5000',
    currency = 'EUR',
    date = '2027-01-04',
    ...fields
  }: Partial<AssetFields> & Valuation = {},
  stamp = 1,
): AssetRecord {
  return {
    ...assetEdit(crypto.randomUUID(), { kind: 'bank', name: 'Savings', ...fields }, stamp),
    points: [pointChange({ amount, currency, date }, stamp)],
  };
}

export function newDocument(details: Partial<DocumentFields> = {}, stamp = 1): DocumentRecord {
  const fields = { title: 'Contract', folder: 'contracts' as const, ...details };
  return { type: 'document', id: crypto.randomUUID(), fields, stamps: stampAll(fields, stamp) };
}

export const deletionOf = <Type extends 'asset' | 'document'>({ type, id }: { type: Type; id: string }) => ({
  type,
  id,
  fields: {},
  stamps: {},
  deleted: true as const,
});
