import { limits } from '../limits';
import { onceFor } from '../once-for';
import { formatCount } from '../text/count';
import type { Entry } from './lines';
import { byAsset, type Entries } from './namesakes';
import type { Choices, ImportedAsset, Problem } from './outcome';
import { fieldsOfGroup } from './row-fields';
import { groupNamedBy } from './vocabulary';

/** An asset is owned or owed for its whole history, so the days on the other side cannot be kept. */
function onOneSide(entries: Entry[], isNegative: boolean, problems: Problem[]): Entry[] {
  const isOpposite = (entry: Entry) => entry.isNegative !== isNegative && Number(entry.amount) > 0;
  const [first, ...more] = entries.filter(isOpposite);
  if (!first) return entries;
  const days = more.length > 0 ? `${first.date} and ${formatCount(more.length)} more` : first.date;
  problems.push({
    row: first.row,
    message: `Left out. “${first.stated.name}” has the opposite sign to its latest value on ${days}.`,
  });
  return entries.filter((entry) => !isOpposite(entry));
}

function assetOf(
  entries: Entries,
  signsShowDebts: boolean,
  { groups, today }: Choices,
  problems: Problem[],
): ImportedAsset {
  const { row, column, section } = entries[0];
  const dated = [...entries]
    .sort((a, b) => ((a.date ?? today) < (b.date ?? today) ? -1 : 1))
    // A column of current values may stand beside the one for this month.
    .filter(({ date = today }, place, all) => date !== today || place === all.length - 1);
  const said: ImportedAsset['stated'] = Object.assign(
    {},
    ...dated.map(({ stated }) => stated).filter((stated, place, all) => stated !== all[place - 1]),
  );
  const isNegative = [...dated].reverse().find(({ amount }) => Number(amount) > 0)?.isNegative ?? false;
  const key = [row, column, section, said.name].join();
  const chosen = groups?.[key];
  const stated = { ...said, ...fieldsOfGroup(chosen) };

  // In a file that writes debts with a minus, a name alone does not make one.
  const named = groupNamedBy(stated.name);
  const isOverruled =
    named === 'liability' && signsShowDebts && !isNegative && Number(dated.at(-1)?.amount) > 0;
  const guessed = {
    kind: 'other' as const,
    isLiability: false,
    ...fieldsOfGroup(section ?? (isOverruled ? undefined : named)),
    ...(isNegative && { isLiability: true }),
  };
  // A mortgage is often listed with its house.
  if (named === 'liability' && section === 'property' && !isOverruled) guessed.isLiability = true;
  // An overdrawn account is owed, whatever its kind.
  if (isNegative && stated.isLiability === false) {
    stated.isLiability = true;
    problems.push({ row, message: `“${stated.name}” is below zero, so it counts as a debt.` });
  }
  if (named === 'liability' && !chosen && !(stated.isLiability ?? guessed.isLiability))
    problems.push({
      row,
      message: `“${stated.name}” sounds like a debt, but the file does not mark it as one, so it counts as an asset.`,
    });

  const kept = said.isLiability || section === 'liability' ? dated : onOneSide(dated, isNegative, problems);
  return {
    key,
    row,
    stated,
    guessed,
    history: kept.map(({ date = today, amount, currency }) => ({
      date,
      amount,
      currency,
    })) as ImportedAsset['history'],
    isOwed:
      stated.isLiability ??
      (isNegative ||
        section === 'liability' ||
        ((signsShowDebts && !isOverruled) || guessed.kind === 'bank' ? guessed.isLiability : undefined)),
    isDated: entries.some(({ date }) => date),
  };
}

/** Past a limit there are no assets, and only that problem. Correcting a column may bring the file under it. */
export function assetsOf(entries: Entry[], choices: Choices, problems: Problem[]): ImportedAsset[] | Problem {
  const groups = byAsset(entries, problems);
  if (groups.length > limits.assets)
    return {
      message: `This file has ${formatCount(groups.length)} assets, and an account can hold ${formatCount(limits.assets)}.`,
    };
  const [longest] = groups.find(({ length }) => length > limits.valuePointsPerAsset) ?? [];
  if (longest)
    return {
      message: `“${longest.stated.name}” has more than ${formatCount(limits.valuePointsPerAsset)} values, which is the limit for one asset.`,
    };

  // An overdrawn account has its minus in any file, and does not show how this one writes its loans.
  const isAccount = onceFor(({ name, kind }: Entry['stated']) => (kind ?? groupNamedBy(name)) === 'bank');
  const signsShowDebts = entries.some(({ isNegative, stated }) => isNegative && !isAccount(stated));
  return groups.map((group) => assetOf(group, signsShowDebts, choices, problems));
}
