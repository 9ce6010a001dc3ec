import type { AssetGroup } from '../register/kinds';
import { groupNamedBy, totalIn, wordsOf } from './vocabulary';

/** "Assets" and "Debts" are sides. "Credit cards" is a category, which may lie within one. */
export interface Heading {
  isSide: boolean;
  group?: AssetGroup;
}

const sideCalled = (names: string) =>
  new RegExp(`^((my|our|current|fixed|liquid|other|personal|(short|long) term|non current) )*(${names})$`);
const OWNED = sideCalled(
  'assets?|what (i|we) own|aktiva|vermogen(swerte)?|actifs?|ac?tivos?|attivita|bezittingen',
);
const OWED = sideCalled(
  'liabilit(y|ies)|debts?|what (i|we) owe|schulden|verbindlichkeiten|passiva|passifs?|dettes|deudas|pass?ivos?|dividas|debiti|passivita',
);
const CATEGORY =
  /(^| )(loans|cards|mortgages|accounts|investments|stocks|bonds|funds|pensions|properties|policies|vehicles)$|^(bank|cash|property|real estate|insurance|retirement|savings|immobilien|versicherungen)$/;

/** Only words for a whole group make one: "Car loan" is an asset's name, even with no value beside it. */
export function headingIn(text: string): Heading | undefined {
  const words = wordsOf(text);
  if (OWNED.test(words)) return { isSide: true };
  if (OWED.test(words)) return { isSide: true, group: 'liability' };
  return CATEGORY.test(words) ? { isSide: false, group: groupNamedBy(text) } : undefined;
}

/** Whether the names in a column under this heading are those of debts. */
export const headsDebts = (text: string): boolean =>
  headingIn(text)?.group === 'liability' ||
  /^(debt|loan|liability|lender|creditor|credit card)s?( name)?$/.test(wordsOf(text));

/** Follows the headings and totals of a sheet from top to bottom, and knows which group a row stands under. */
export function followHeadings() {
  let [side, category]: (Heading | undefined)[] = [];
  let hasSeenAssets = false;
  return {
    open(heading: Heading): void {
      if (heading.isSide)
        [side, category, hasSeenAssets] = [heading, undefined, hasSeenAssets || !heading.group];
      // In a sheet with both sides, "Property" under "Debts" is still owed. In a flat one it is the next group.
      else [side, category] = [hasSeenAssets || heading.group === 'liability' ? side : undefined, heading];
    },
    /** "Total short term" ends a part of a side, and "Total" or "Total debts" the side itself. */
    close(label: string): void {
      const rest = wordsOf(label).replace(/^totals? ?| ?totals?$/, '');
      if (rest ? headingIn(rest)?.isSide || totalIn(rest) === 'surely' : !category) side = undefined;
      category = undefined;
    },
    endCategory(): void {
      category = undefined;
    },
    group: () => side?.group ?? category?.group,
    isUnderDebts: () => side?.group === 'liability',
  };
}
