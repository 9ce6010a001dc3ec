import { onceFor } from '../once-for';
import { folded } from '../text/folded';
import type { Entry } from './lines';
import type { Problem } from './outcome';

export type Entries = [Entry, ...Entry[]];

/** Makes one for all that agree in name, institution, reference and side. */
export function oncePerIdentity<T extends object>(make: () => T): (stated: Entry['stated']) => T {
  const plain = onceFor(folded);
  const madeFor = onceFor((_identity: string) => make());
  return onceFor(({ name, institution = '', referenceLast4, isLiability }: Entry['stated']) =>
    madeFor([plain(name), plain(institution), referenceLast4, isLiability === true].join('\n')),
  );
}

/** Those that agree in identity and currency. */
const newFamily = () => ({
  lastKind: '',
  ofKind: onceFor((_kind: string) => ({ assets: [] as Entries[], onDate: new Map<Entry['date'], number>() })),
});

/** One name with two values on one date is two assets: dropping either would make the total wrong. */
export function byAsset(entries: Entry[], problems: Problem[]): Entries[] {
  const plain = onceFor(folded);
  const familiesOf = oncePerIdentity(() => onceFor((_currency: string) => newFamily()));
  // A row that names no kind belongs with the one before it of that name, or else with the first that names one.
  for (const { stated, currency, kindText } of entries)
    if (kindText) familiesOf(stated)(currency).lastKind ||= plain(kindText);

  const all: Entries[] = [];
  for (const entry of entries) {
    const family = familiesOf(entry.stated)(entry.currency);
    const kind = plain(entry.kindText) || family.lastKind;
    const isOtherKind = kind !== family.lastKind;
    family.lastKind = kind;
    const { assets, onDate } = family.ofKind(kind);
    const nth = onDate.get(entry.date) ?? 0;
    onDate.set(entry.date, nth + 1);
    if (assets[nth]?.push(entry)) continue;
    const added: Entries = [entry];
    assets.push(added);
    all.push(added);
    if (nth > 0 || isOtherKind)
      problems.push({
        row: entry.row,
        message: `“${entry.stated.name}” appears more than once${isOtherKind ? ', with different kinds' : entry.date ? ' for one date' : ''}. Each counts as an asset of its own.`,
      });
  }
  return all;
}
