import { type Converter, converterTo, type Rates } from '../money/convert';
import type { Decimal } from '../money/decimal';
import { type Asset, countedAmount } from './asset';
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

export function positionOf(assets: Iterable<Asset>, convert: Converter): Position {
  const [byKind, byCurrency] = [new Map<AssetKind, Decimal>(), new Map<string, Decimal>()];
  const withoutRate: Asset[] = [];
  let [owned, owed] = [0n, 0n];

  for (const asset of assets) {
    if (!asset.current || asset.closedOn) continue;
    const { amount, currency } = asset.current;
    const value = convert(countedAmount(asset, amount), currency);
    if (value === null) withoutRate.push(asset);
    else if (asset.isLiability) owed -= value;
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

/** The open loans secured on an asset, and what they leave of it, in its own currency. Null if a rate is missing. */
export function equityOf(
  asset: Asset,
  assets: Iterable<Asset>,
  rates: Rates,
): { loans: Asset[]; equity: Decimal | null } {
  const loans = [...assets].filter(
    ({ isLiability, securedOn, closedOn }) => isLiability && securedOn === asset.id && !closedOn,
  );
  const { net, withoutRate } = positionOf(
    [asset, ...loans],
    converterTo(asset.current?.currency ?? 'USD', rates),
  );
  return { loans, equity: withoutRate.length > 0 ? null : net };
}
