import { limits } from '../limits';
import { onceFor } from '../once-for';
import { formatCount } from '../text/count';
import { folded } from '../text/folded';
import type { Entry } from './lines';
import { type Choices, groupChoiceKey, type ImportedAsset, type Problem, Unreadable } from './outcome';
import { fieldsOfGroup } from './row-fields';
import { groupNamedBy } from './vocabulary';

type Entries = [Entry, ...Entry[]];

/** One name with two values on one date is two assets: dropping either would make the total wrong. */
function grouped(entries: Entry[], problems: Problem[]): Entries[] {
  const [assets, onDate] = [new Map<string, Entries>(), new Map<string, number>()];
  const plain = onceFor(folded);
  // A row that names no kind belongs with the one before it of that name.
  const lastKinds = new Map<string, string>();
  const nameOf = ({ stated: { name, institution = '', referenceLast4, isLiability }, currency }: Entry) =>
    [plain(name), plain(institution), referenceLast4, currency, isLiability === true].join('\n');
  for (const entry of [...entries].reverse())
    if (entry.kindText) lastKinds.set(nameOf(entry), plain(entry.kindText));
  for (const entry of entries) {
    const [{ name }, fullName] = [entry.stated, nameOf(entry)];
    const kind = plain(entry.kindText) || lastKinds.get(fullName) || '';
    const [identity, isOtherKind] = [`${fullName}\n${kind}`, kind !== (lastKinds.get(fullName) ?? '')];
    lastKinds.set(fullName, kind);
    const namesakes = onDate.get(`${identity}\n${entry.date}`) ?? 0;
    onDate.set(`${identity}\n${entry.date}`, namesakes + 1);
    const known = assets.get(`${identity}\n${namesakes}`);
    if (known) known.push(entry);
    else assets.set(`${identity}\n${namesakes}`, [entry]);
    if (!known && (namesakes > 0 || isOtherKind))
      problems.push({
        row: entry.row,
        message: `“${name}” appears more than once${isOtherKind ? ', with different kinds' : entry.date ? ' for one date' : ''}. Each counts as an asset of its own.`,
      });
  }
  return [...assets.values()];
}

function assetOf(
  entries: Entries,
  signsShowDebts: boolean,
  { groups, today }: Choices,
  problems: Problem[],
): ImportedAsset {
  const { row, section } = entries[0];
  const byDate = new Map(entries.map((entry) => [entry.date ?? today, entry]));
  const dated = [...byDate].sort(([a], [b]) => (a < b ? -1 : 1));
  const said: ImportedAsset['stated'] = Object.assign({}, ...dated.map(([, { stated }]) => stated));
  const stated = { ...said, ...fieldsOfGroup(groups?.[groupChoiceKey({ row, stated: said })]) };
  const isNegative = dated.filter(([, { amount }]) => Number(amount) > 0).at(-1)?.[1].isNegative ?? false;

  // In a file that writes debts with a minus, a name alone does not make one.
  const named = groupNamedBy(stated.name);
  const suggested = section ?? (named === 'liability' && signsShowDebts ? undefined : named);
  const guessed = {
    kind: 'other' as const,
    isLiability: false,
    ...fieldsOfGroup(suggested),
    ...(isNegative && { isLiability: true }),
  };
  // An overdrawn account is owed, whatever its kind.

  if (isNegative && stated.isLiability === false) {
    stated.isLiability = true;
    problems.push({ row, message: `“${stated.name}” is below zero, so it counts as a debt.` });
  }

  const isKnownDebt = said.isLiability || section === 'liability';
  const history = dated.flatMap(([date, entry]) => {
    if (isKnownDebt || entry.isNegative === isNegative || Number(entry.amount) === 0)
      return [{ date, amount: entry.amount, currency: entry.currency }];
    problems.push({
      row: entry.row,
      message: `Left out. “${stated.name}” has the opposite sign on ${date} to its latest value.`,
    });
    return [];
  });
  if (history.length > limits.valuePointsPerAsset)
    throw new Unreadable(
      `“${stated.name}” has more than ${formatCount(limits.valuePointsPerAsset)} values, which is the limit for one asset.`,
    );
  return {
    row,
    stated,
    guessed,
    history: history as ImportedAsset['history'],
    isOwed:
      stated.isLiability ??
      (isNegative ||
        section === 'liability' ||
        (signsShowDebts || guessed.kind === 'bank' ? guessed.isLiability : undefined)),
    isDated: entries.some(({ date }) => date),
  };
}

export function assetsOf(
  entries: Entry[],
  choices: Choices,
): { assets: ImportedAsset[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const groups = grouped(entries, problems);
  if (groups.length > limits.assets)
    throw new Unreadable(
      `This file has ${formatCount(groups.length)} assets, and an account can hold ${formatCount(limits.assets)}.`,
    );
  const signsShowDebts = entries.some(({ isNegative }) => isNegative);
  return { assets: groups.map((group) => assetOf(group, signsShowDebts, choices, problems)), problems };
}
