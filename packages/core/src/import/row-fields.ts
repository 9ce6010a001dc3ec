import type { CalendarDate } from '../dates/calendar-date';
import { onceFor } from '../once-for';
import { type AssetFields, assetFieldsSchema, lastFourOf } from '../register/asset';
import type { AssetGroup } from '../register/kinds';
import { withWesternDigits } from '../text/digits';
import { type Cell, textOf } from './cells';
import type { Role } from './columns';
import type { ImportedAsset } from './outcome';
import { groupNamedBy, isPlainlyDebt, saysClosed, yesOrNo } from './vocabulary';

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

const describingRoles: Role[] = [
  'name',
  'kind',
  'institution',
  'location',
  'notes',
  'reference',
  'share',
  'isLiability',
  'closedOn',
];

function shareIn(text: string): string {
  const share = Number(withWesternDigits(text).replace(',', '.').replace(/[\s%]/g, ''));
  // A spreadsheet stores 50% as 0.5.
  const isFraction = share <= 1 && !text.includes('%');
  return String(Number((isFraction ? share * 100 : share).toFixed(4)));
}

/** The details that a row gives. Empty cells say nothing, so that an import never blanks a field. */
function fieldsIn(text: (role: Role) => string): Partial<AssetFields> {
  const fields = fieldsOfGroup(groupNamedBy(text('kind')));
  for (const [role, field] of Object.entries(textFields))
    if (text(role as Role)) fields[field] = text(role as Role);
  if ((fields.kind === 'bank' || fields.kind === 'property') && isPlainlyDebt(text('name')))
    fields.isLiability = true;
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

type Stated = ImportedAsset['stated'];

/** Rows that say the same get the same object, so that a long history is checked and compared once. */
export function detailsReader(
  roles: Role[],
  today: CalendarDate,
  dateIn: (cell?: Cell) => CalendarDate | undefined,
) {
  const places = describingRoles.map((role) => roles.indexOf(role)).filter((place) => place >= 0);
  const known = new Map<string, { owned: Stated; owed: Stated }>();

  function read(cells: Cell[]) {
    const text = (role: Role) => textOf(cells[roles.indexOf(role)]);
    const closing = text('closedOn');
    const closedOn = /\d\d/.test(closing)
      ? dateIn(cells[roles.indexOf('closedOn')])
      : closing && (saysClosed(closing) || yesOrNo(closing)) && today;
    const owned = { name: '', ...fieldsIn(text), ...(closedOn && { closedOn }) };
    return { owned, owed: { ...owned, isLiability: true } };
  }
  return {
    ofRow(cells: Cell[]) {
      const key = places.map((place) => textOf(cells[place])).join('\0');
      const details = known.get(key) ?? read(cells);
      known.set(key, details);
      return details;
    },
    ofHeading: onceFor(
      (name: string): Stated => ({ name, ...fieldsIn((role) => (role === 'name' ? name : '')) }),
    ),
  };
}
