import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assetEdit, deletionOf, pointChange } from '../testing/changes';
import { merge } from './merge';

const stamp = fc.integer({ min: 0, max: 3 });
const pointId = fc.constantFrom('p', 'q');
const withPoint = (point) => ({ ...assetEdit('a', {}), points: [point] });
const change = fc.oneof(
  {
    weight: 9,
    arbitrary: fc
      .tuple(fc.constantFrom('name', 'notes'), fc.string(), stamp)
      .map(([field, text, at]) => assetEdit('a', { [field]: text }, at)),
  },
  {
    weight: 9,
    arbitrary: fc
      .tuple(pointId, fc.nat(9), stamp)
      .map(([id, amount, at]) => withPoint(pointChange({ id, amount: String(amount) }, at))),
  },
  { weight: 2, arbitrary: pointId.map((id) => withPoint({ id, removed: true })) },
  { weight: 1, arbitrary: fc.constant(deletionOf({ type: 'asset', id: 'a' })) },
);

function merged(changes) {
  const record = changes.reduce(merge, undefined);
  return { ...record, points: [...(record.points ?? [])].sort((a, b) => a.id.localeCompare(b.id)) };
}

test('the same changes give the same record, in any order and however often they arrive', () => {
  const deliveries = fc.array(change, { minLength: 1 }).chain((changes) => {
    const twice = [...changes, ...changes];
    return fc.tuple(fc.constant(changes), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  const property = fc.property(deliveries, ([changes, shuffled]) => {
    expect(merged(shuffled)).toEqual(merged(changes));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
