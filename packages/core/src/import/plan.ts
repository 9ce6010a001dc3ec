import { toDecimal } from '../money/decimal';
import type { Money } from '../money/money';
import { onceFor } from '../once-for';
import { type Asset, type AssetEdit, type AssetFields, blankAsset, type ValuePoint } from '../register/asset';
import { folded } from '../text/folded';
import type { ImportedAsset } from './outcome';

export interface PlannedAsset {
  source: ImportedAsset;
  /** As it will be stored. */
  asset: Asset;
  status: 'new' | 'updated' | 'unchanged';
  /** It is new beside one of that name which the file leaves as it is, so the owner should look. */
  hasNamesake?: boolean;
  edit: AssetEdit;
  undo: AssetEdit;
}

const isSameMoney = (a: Money, b: Money) =>
  a.currency === b.currency && (a.amount === b.amount || toDecimal(a.amount) === toDecimal(b.amount));

/** How alike two of one name are, or -1 if they cannot be the same: a house is never updated with its mortgage. */
function likeness({ stated, guessed, history, isOwed }: ImportedAsset, known: Asset): number {
  if ((isOwed ?? known.isLiability) !== known.isLiability) return -1;
  if (known.current && !known.history.some(({ currency }) => currency === history[0].currency)) return -1;
  const details = (['institution', 'referenceLast4'] as const).filter(
    (field) => stated[field] && known[field],
  );
  if (details.some((field) => folded(stated[field] ?? '') !== folded(known[field]))) return -1;
  const shared = history.at(-1) ?? history[0];
  const agreements = [
    known.current?.currency === shared.currency,
    known.isLiability === (stated.isLiability ?? guessed.isLiability),
    !known.closedOn,
  ];
  return (
    4 * details.length +
    agreements.filter(Boolean).length +
    (known.current && isSameMoney(known.current, shared) ? 0.5 : 0)
  );
}

/** Up to so many of one name are each compared with each. */
const FEW_NAMESAKES = 50;

function groupedBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): (key: string) => Item[] {
  const groupOf = onceFor((_key: string): Item[] => []);
  for (const item of items) groupOf(keyOf(item)).push(item);
  return groupOf;
}

/** Of many with one name, each is offered just one: with the same details and, if there is one, the same value. */
function offersAmong(imported: ImportedAsset[], assets: readonly Asset[]): Map<ImportedAsset, Asset> {
  const offers = new Map<ImportedAsset, Asset>();
  for (const byValue of [true, false]) {
    const keyOf = (
      { name, institution = '', referenceLast4, isLiability }: ImportedAsset['stated'],
      value?: Money | null,
    ) =>
      [
        folded(name),
        folded(institution),
        referenceLast4,
        isLiability,
        value?.currency,
        byValue && Number(value?.amount),
      ].join('\n');
    const offered = new Set(offers.values());
    const alike = groupedBy(
      assets.filter((asset) => !offered.has(asset)),
      (asset) => keyOf(asset, asset.current),
    );
    for (const source of imported) {
      const known =
        offers.get(source) ??
        alike(keyOf({ ...source.guessed, ...source.stated }, source.history.at(-1))).pop();
      if (known) offers.set(source, known);
    }
  }
  return offers;
}

/** The most alike are paired first, so that namesakes keep their own histories whatever the order of the rows. */
function counterparts(imported: ImportedAsset[], assets: readonly Asset[]): Map<ImportedAsset, Asset> {
  const called = groupedBy(assets, ({ name }) => folded(name));
  let offers: Map<ImportedAsset, Asset> | undefined;
  function candidatesFor(source: ImportedAsset): Asset[] {
    const namesakes = called(folded(source.stated.name));
    if (namesakes.length <= FEW_NAMESAKES) return namesakes;
    offers ??= offersAmong(imported, assets);
    return [offers.get(source) ?? []].flat();
  }
  const pairs = imported.flatMap((source) =>
    candidatesFor(source).map((known) => ({ source, known, score: likeness(source, known) })),
  );
  const [matches, taken] = [new Map<ImportedAsset, Asset>(), new Set<Asset>()];
  for (const { source, known, score } of pairs.sort((a, b) => b.score - a.score)) {
    if (score < 0 || matches.has(source) || taken.has(known)) continue;
    matches.set(source, known);
    taken.add(known);
  }
  return matches;
}

function withPoints(asset: Asset, points: ValuePoint[]): Asset {
  if (points.length === 0) return asset;
  const history = [...new Map([...asset.history, ...points].map((point) => [point.id, point])).values()].sort(
    (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)),
  );
  return { ...asset, history, current: history.at(-1) ?? null };
}

function planNew(source: ImportedAsset, newId: () => string): PlannedAsset {
  const [id, fields] = [newId(), { ...source.guessed, ...source.stated }];
  const points = source.history.map(({ date, amount, currency }) => ({
    id: newId(),
    date,
    amount,
    currency,
  }));
  const asset = { ...blankAsset, ...fields, id, history: points, current: points.at(-1) ?? null };
  return { source, asset, status: 'new', edit: { id, fields, points }, undo: { id, isDeleted: true } };
}

function planUpdate(source: ImportedAsset, known: Asset, newId: () => string): PlannedAsset {
  const [{ id, current }, { stated }] = [known, source];
  const changed = (Object.keys(stated) as (keyof AssetFields)[]).filter(
    (field) => field !== 'name' && stated[field] !== known[field],
  );
  const pick = (from: Partial<AssetFields>) =>
    Object.fromEntries(changed.map((field) => [field, from[field]]));

  const byDate = new Map(known.history.map((point) => [point.date, point]));
  const [points, corrected, added] = [[] as ValuePoint[], [] as ValuePoint[], [] as string[]];
  for (const value of source.history) {
    const same = byDate.get(value.date);
    // A file with no dates adds nothing by repeating the current value.
    const rival = source.isDated ? same : current;
    if (rival && isSameMoney(rival, value)) continue;
    const point = { id: same?.id ?? newId(), rank: same?.rank, ...value };
    points.push(point);
    if (same)
      corrected.push({
        id: same.id,
        rank: same.rank,
        amount: same.amount,
        currency: same.currency,
        date: same.date,
      });
    else added.push(point.id);
  }
  return {
    source,
    asset: withPoints({ ...known, ...pick(stated) }, points),
    status: changed.length + points.length > 0 ? 'updated' : 'unchanged',
    edit: { id, fields: pick(stated), points },
    undo: { id, fields: pick(known), points: corrected, removedPointIds: added },
  };
}

/** Counts up in the last digits of one random id, since drawing one for each value is slow. */
function idsAfter(randomId: string): () => string {
  const stem = randomId.slice(0, -7);
  let count = 0x100_0000;
  return () => stem + (count++).toString(16);
}

/** What importing would do to each asset, and what would take it back. */
export function planImport(
  imported: ImportedAsset[],
  assets: readonly Asset[],
  randomId: () => string,
): PlannedAsset[] {
  const newId = idsAfter(randomId());
  const known = counterparts(imported, assets);
  const matched = new Set(known.values());
  const leftOver = new Set(
    assets.flatMap((asset) => (matched.has(asset) || asset.closedOn ? [] : folded(asset.name))),
  );
  return imported.map((source) => {
    const counterpart = known.get(source);
    return counterpart
      ? planUpdate(source, counterpart, newId)
      : { ...planNew(source, newId), hasNamesake: leftOver.has(folded(source.stated.name)) };
  });
}
