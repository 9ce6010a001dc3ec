import fc from 'fast-check';
import { expect, test } from 'vitest';
import { converterTo } from '../money/convert';
import { toFixed } from '../money/decimal';
import { newAsset, pointChange } from '../testing/changes';
import { assetKinds } from './kinds';
import { positionOf } from './position';
import { readRegister } from './register';

const position = (...records) =>
  positionOf(readRegister(records).assets.values(), converterTo('USD', { EUR: 0.92 }));
const dollars = (amount, fields = {}) => newAsset({ amount, currency: 'USD', ...fields });
const debt = (amount) => dollars(amount, { isLiability: true });

test('debts come off the total and stay out of the allocation', () => {
  const { net, byKind } = position(dollars('595000'), debt('10000'), debt('15000'));
  expect(toFixed(net, 2)).toBe('570000.00');
  expect(byKind).toMatchObject([{ key: 'bank', permille: 1000 }]);
  expect(position(dollars('0.30'), debt('0.10'), debt('0.20')).net).toBe(0n);
});

test('an asset with no rate is left out and named', () => {
  const { net, withoutRate } = position(
    dollars('1'),
    newAsset({ name: 'Yen', amount: '1000000', currency: 'JPY' }),
  );
  expect([toFixed(net, 0), withoutRate.map(({ name }) => name)]).toEqual(['1', ['Yen']]);
});

test('the latest date is current, and on one date the last entered, even after an earlier one is corrected', () => {
  const points = [
    pointChange({ amount: '1', currency: 'USD', date: '2026-05-01' }, 9),
    pointChange({ amount: '2', currency: 'USD', date: '2026-05-01', rank: 1 }, 2),
    pointChange({ amount: '3', currency: 'USD', date: '2020-01-01' }, 10),
  ];
  expect(toFixed(position({ ...newAsset(), points }).net, 0)).toBe('2');
});

test('shares always add up to 100', () => {
  const holdings = fc.array(fc.tuple(fc.integer({ min: 1 }), fc.constantFrom(...assetKinds)), {
    minLength: 1,
  });
  const property = fc.property(holdings, (list) => {
    const { byKind } = position(...list.map(([amount, kind]) => dollars(String(amount), { kind })));
    expect(byKind.reduce((sum, { permille }) => sum + permille, 0)).toBe(1000);
  });
  fc.assert(property, { seed: 1 });
});
