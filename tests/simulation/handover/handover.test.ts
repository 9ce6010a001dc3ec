import { expect, test } from 'vitest';
import { simulate } from './lives';

const LIVES = Number(process.env.LIVES ?? 40);
const PER_SERVER = Math.min(LIVES, 100);
const seeds = Array.from({ length: Math.ceil(LIVES / PER_SERVER) }, (_, index) => index + 1);

test.each(seeds)(
  `${PER_SERVER} lives with seed %i see no early release, no lost release and no duplicate grant`,
  async (seed) => {
    const { faults, seen } = await simulate(seed, PER_SERVER);
    expect(faults).toEqual([]);
    if (process.env.LIVES) console.log(JSON.stringify(seen));
    else expect(Object.keys(seen).filter((trouble) => seen[trouble] === 0)).toEqual([]);
  },
  300_000,
);

// On PostgreSQL the order of concurrent work varies.
test.skipIf(process.env.TEST_DATABASE_URL)('a seed replays exactly, mail for mail', async () => {
  expect(await simulate(1, 4)).toEqual(await simulate(1, 4));
});
