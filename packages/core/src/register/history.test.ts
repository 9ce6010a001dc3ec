import { expect, test } from 'vitest';
import { ratesOver } from '../money/dated-rates';
import { toFixed } from '../money/decimal';
import { newAsset, pointChange } from '../testing/changes';
import { historyDates, netWorthOverTime } from './history';
import { equityOf } from './position';
import { readRegister } from './register';
import { endsSoon, isStale } from './upkeep';

const assetsOf = (...records) => [...readRegister(records).assets.values()];
const valued = (fields, values, currency = 'USD') => ({
  ...newAsset(fields),
  points: Object.entries(values).map(([date, amount]) => pointChange({ date, amount, currency })),
});
const line = (assets, dates, tables = []) =>
  netWorthOverTime(assets, dates, ratesOver(tables, 'USD')).map(
    ({ amount, isEstimate }) => `${isEstimate ? '~' : ''}${toFixed(amount, 0)}`,
  );

test('moving money to another account and closing the first leaves a flat line', () => {
  const assets = assetsOf(
    valued({ closedOn: '2026-03-01' }, { '2026-01-01': '10000' }),
    valued({}, { '2026-03-01': '10000' }),
  );
  expect(line(assets, ['2025-12-31', '2026-01-01', '2026-02-28', '2026-03-01', '2026-09-01'])).toEqual([
    '0',
    '10000',
    '10000',
    '10000',
    '10000',
  ]);
});

test('shares and loans count, and a loan paid down to nothing keeps its past', () => {
  const assets = assetsOf(
    valued({ sharePercent: '50' }, { '2026-01-01': '1000' }),
    valued({ isLiability: true }, { '2026-01-01': '200', '2026-02-01': '0' }),
  );
  expect(line(assets, ['2026-01-15', '2026-02-15'])).toEqual(['300', '500']);
});

test('each date uses its own rates where they are known, and says so where they are not', () => {
  const tables = [
    { date: '2026-01-02', rates: { EUR: 0.5 } },
    { date: '2026-06-01', rates: { EUR: 1 / 1.1684 } },
  ];
  const assets = assetsOf(valued({}, { '2025-01-01': '1000' }, 'EUR'));
  expect(line(assets, ['2026-01-01', '2026-01-04', '2026-05-01', '2026-06-01'], tables)).toEqual([
    '~2000',
    '2000',
    '~1168',
    '1168',
  ]);
});

test('the line runs monthly from the first value, and stays short over a century', () => {
  const since = (date) => assetsOf(valued({}, { [date]: '1' }));
  expect(historyDates(since('2026-11-20'), '2027-01-31', 12)).toEqual([
    '2026-11-20',
    '2026-11-30',
    '2026-12-31',
    '2027-01-31',
  ]);
  expect(historyDates(since('2020-01-01'), '2027-01-31', 12)).toHaveLength(13);
  expect(historyDates(since('1920-01-01'), '2027-01-31').length).toBeLessThan(125);
  expect(historyDates(since('2027-01-31'), '2027-01-31')).toEqual(['2027-01-31']);
});

test('equity is the owner’s share less the open loans on it, and unknown without a rate', () => {
  const flat = newAsset({ amount: '400', sharePercent: '50' });
  const loan = (fields) =>
    newAsset({ isLiability: true, securedOn: flat.id, amount: '100', currency: 'USD', ...fields });
  const assets = assetsOf(flat, loan({}), loan({ closedOn: '2026-01-01' }), loan({ securedOn: null }));
  expect(toFixed(equityOf(assets[0], assets, { EUR: 0.92 }).equity, 2)).toBe('108.00');
  expect(equityOf(assets[0], assets, {}).equity).toBeNull();
});

test('an account is stale after six months, a house after twelve, and nothing once closed', () => {
  const date = '2026-07-01';
  const assets = assetsOf(
    newAsset({ date }),
    newAsset({ date, kind: 'property', policyEndDate: '2027-03-02' }),
    newAsset({ date, closedOn: date }),
  );
  expect(assets.map((asset) => isStale(asset, '2027-01-01'))).toEqual([true, false, false]);
  expect(['2026-12-31', '2027-01-01'].map((today) => endsSoon(assets[1].policyEndDate, today))).toEqual([
    false,
    true,
  ]);
});
