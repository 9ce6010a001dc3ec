export const roleNames = {
  name: 'Name',
  value: 'Value',
  owed: 'Amount owed',
  currency: 'Currency',
  date: 'Date',
  kind: 'Kind',
  isLiability: 'Debt, yes or no',
  institution: 'Institution',
  reference: 'Reference',
  share: 'Your share',
  location: 'Location',
  notes: 'Notes',
  closedOn: 'Closed on',
  /** The heading is a date. */
  period: 'Values on this date',
  /** The heading is an asset's name. */
  asset: 'Values of this asset',
  ignored: 'Not used',
} as const;
export type Role = keyof typeof roleNames;

export const hasAmounts = (role: Role): boolean => ['value', 'owed', 'period', 'asset'].includes(role);

export const isUsable = (roles: Role[]): boolean =>
  roles.includes('asset') || (roles.includes('name') && roles.some(hasAmounts));
