export const assetKinds = ['property', 'investment', 'bank', 'insurance', 'other', 'cash'] as const;
export type AssetKind = (typeof assetKinds)[number];

/** Liabilities are a group of their own, whatever their kind. */
export const assetGroups = [...assetKinds, 'liability'] as const;
export type AssetGroup = (typeof assetGroups)[number];

export const groupOf = (asset: { kind: AssetKind; isLiability: boolean }): AssetGroup =>
  asset.isLiability ? 'liability' : asset.kind;

export const groupNames: Record<AssetGroup, string> = {
  property: 'Property',
  investment: 'Investments',
  bank: 'Bank',
  insurance: 'Insurance',
  other: 'Other',
  cash: 'Cash',
  liability: 'Loans',
};
