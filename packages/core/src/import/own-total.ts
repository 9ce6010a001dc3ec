import { minorUnits } from '../money/currencies';
import { type Decimal, magnitude, ONE, toDecimal, toFixed } from '../money/decimal';
import { signedAmount } from '../register/asset';
import type { SignedAmount } from './amounts';
import type { ImportedAsset, Problem } from './outcome';
import { isNetWorth, isPlainTotal } from './vocabulary';

/** A row or a cell that the file itself calls a total. */
export interface OwnTotal {
  row?: number;
  label: string;
  amounts: SignedAmount[];
}

const worthOf = ({ guessed, stated, history }: ImportedAsset) =>
  signedAmount({ ...guessed, ...stated }, (history.at(-1) ?? history[0]).amount);

/** Holds our result against the file's own, which shows up a debt or a subtotal that no word gave away. */
export function checkAgainstOwnTotal(assets: ImportedAsset[], totals: OwnTotal[]): Problem[] {
  const currency = assets[0]?.history[0].currency;
  const isPlainSum = assets.every(
    ({ history, stated }) => history[0].currency === currency && !stated.sharePercent && !stated.closedOn,
  );
  if (!currency || !isPlainSum || totals.length === 0) return [];
  const net = assets.reduce((sum, asset) => sum + worthOf(asset), 0n);
  // Each row may have been saved without its cents.
  const rounding = ONE * BigInt(assets.length);
  const comesTo = (sum: Decimal, { amounts }: OwnTotal) =>
    amounts.some(({ amount }) => magnitude(toDecimal(amount) - magnitude(sum)) <= rounding);

  // Where the file itself says what is owed, a sum of the whole column does not contradict it.
  const gross = assets.reduce((sum, asset) => sum + (asset.isOwed ? -worthOf(asset) : worthOf(asset)), 0n);
  // A plain "Total" counts if it is the only one, and nothing follows it but a summary of the same assets.
  const isOfAll = (total: OwnTotal) =>
    totals.length === 1 &&
    isPlainTotal(total.label) &&
    !comesTo(gross, total) &&
    ((total.row ?? Infinity) > (assets.at(-1)?.row ?? 0) || comesTo(net / 2n, total));
  const netWorths = totals.filter(
    (total) =>
      total.amounts.some((own) => own.currency === currency) && (isNetWorth(total.label) || isOfAll(total)),
  );
  const [first] = netWorths;
  if (!first || netWorths.some((total) => comesTo(net, total))) return [];
  return [
    {
      row: first.row,
      message: `What was read comes to ${currency} ${toFixed(net, minorUnits(currency))}, which is not the file’s “${first.label}”. Look for a debt that counts as an asset, or something that counts twice.`,
    },
  ];
}
