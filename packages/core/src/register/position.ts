import type { Converter } from '../money/convert';
import { type Decimal, toDecimal } from '../money/decimal';
import type { Asset } from './asset';
import type { AssetKind } from './kinds';

export interface Share<Key> {
  key: Key;
  total: Decimal;
  /** Tenths of a percent. The shares of one allocation add up to 1,000. */
  permille: number;
}

/** In the base currency. */
export interface Position {
  owned: Decimal;
  owed: Decimal;
  net: Decimal;
  /** Largest first, without liabilities. */
  byKind: Share<AssetKind>[];
  byCurrency: Share<string>[];
  /** Left out of every figure above. */
  withoutRate: Asset[];
}

const descending = (a: bigint, b: bigint) => (a > b ? -1 : a < b ? 1 : 0);

/** By largest remainder. */
function sharesOf<Key>(totals: Map<Key, Decimal>, whole: Decimal): Share<Key>[] {
  const shares = [...totals]
    .filter(([, total]) => total > 0n)
    .map(([key, total]) => ({ key, total, permille: Number((total * 1000n) / whole) }))
    .sort((a, b) => descending(a.total, b.total));
  const spare = 1000 - shares.reduce((sum, { permille }) => sum + permille, 0);
  const remainder = ({ total }: Share<Key>) => (total * 1000n) % whole;
  for (const share of [...shares].sort((a, b) => descending(remainder(a), remainder(b))).slice(0, spare)) {
    share.permille += 1;
  }
  return shares;
}

/** An amount of this asset as it counts: what is owed is negative. */
export const signedAmount = ({ isLiability }: { isLiability: boolean }, amount: string): Decimal =>
  isLiability ? -toDecimal(amount) : toDecimal(amount);

export function positionOf(assets: Iterable<Asset>, convert: Converter): Position {
  const [byKind, byCurrency] = [new Map<AssetKind, Decimal>(), new Map<string, Decimal>()];
  const withoutRate: Asset[] = [];
  let [owned, owed] = [0n, 0n];

  for (const asset of assets) {
    if (!asset.current) continue;
    const { amount, currency } = asset.current;
    const value = convert(toDecimal(amount), currency);
    if (value === null) withoutRate.push(asset);
    else if (asset.isLiability) owed += value;
    else {
      owned += value;
      byKind.set(asset.kind, (byKind.get(asset.kind) ?? 0n) + value);
      byCurrency.set(currency, (byCurrency.get(currency) ?? 0n) + value);
    }
  }
  return {
    owned,
    owed,
    net: owned - owed,
    byKind: sharesOf(byKind, owned),
    byCurrency: sharesOf(byCurrency, owned),
    withoutRate,
  };
}
