import { type AssetFields, assetFieldsSchema, lastFourOf } from '../register/asset';
import type { AssetGroup } from '../register/kinds';
import type { Role } from './columns';
import { groupNamedBy, yesOrNo } from './vocabulary';

/** A fault that costs one row, or one value. */
export class RowProblem extends Error {}

export const fieldsOfGroup = (group: AssetGroup | undefined): Partial<AssetFields> =>
  group === 'liability' ? { isLiability: true } : group ? { kind: group, isLiability: false } : {};

const textFields = {
  name: 'name',
  institution: 'institution',
  location: 'locationText',
  notes: 'notes',
} as const;
const detailsSchema = assetFieldsSchema.partial();

/** The columns that `fieldsIn` reads. */
export const describingRoles: Role[] = [
  'name',
  'kind',
  'institution',
  'location',
  'notes',
  'reference',
  'share',
  'isLiability',
];

function shareIn(text: string): string {
  const share = Number(text.replace(',', '.').replace(/[\s%]/g, ''));
  // A spreadsheet stores 50% as 0.5.
  const isFraction = share <= 1 && !text.includes('%');
  return String(Number((isFraction ? share * 100 : share).toFixed(4)));
}

/** The details that a row gives. Empty cells say nothing, so that an import never blanks a field. */
export function fieldsIn(text: (role: Role) => string): Partial<AssetFields> {
  const fields = fieldsOfGroup(groupNamedBy(text('kind')));
  for (const [role, field] of Object.entries(textFields))
    if (text(role as Role)) fields[field] = text(role as Role);
  if (text('reference')) fields.referenceLast4 = lastFourOf(text('reference'));
  if (text('share')) fields.sharePercent = shareIn(text('share'));
  if (text('isLiability')) {
    fields.isLiability = yesOrNo(text('isLiability'));
    if (fields.isLiability === undefined)
      throw new RowProblem(`“${text('isLiability')}” does not say whether this is a debt. Write yes or no.`);
  }
  const { data, error } = detailsSchema.safeParse(fields);
  if (error)
    throw new RowProblem(
      `Its ${String(error.issues[0]?.path[0]).replace(/[A-Z].*/, '')} cannot be stored. ${error.issues[0]?.message}`,
    );
  return data;
}
