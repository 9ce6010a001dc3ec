import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

const file = (rates, rest = {}) => JSON.stringify({ timestamp: 1800000000, base: 'USD', rates, ...rest });

test('the operator’s file is picked up while serving, and a broken one changes nothing, even after a restart', async () => {
  const server = await startTestServer();
  const place = (text) => writeFileSync(join(server.ctx.config.DATA_DIR, 'rates.json'), text);
  const served = async (from = server) => (await from.call('GET', '/rates')).json();
  expect(await served()).toEqual(bundledRates);

  place(`\uFEFF${file({ EUR: '0.92', BTC: 0.00001, GBp: 79 }, { base: 'usd' })}\r\n`);
  const good = { timestamp: 1800000000, base: 'USD', rates: { EUR: 0.92, USD: 1 } };
  expect(await served()).toEqual(good);

  for (const broken of [
    '{"timestamp":',
    file({ EUR: 0 }),
    file({ EUR: 'x' }),
    file({}),
    file({ USD: 1.1 }),
    file({ GBP: 1 }, { base: 'EUR' }),
  ]) {
    place(broken);
    expect(await served()).toEqual(good);
  }
  const { days } = (await (await server.addOwner()).call('GET', '/rates/history?currencies=EUR')).json();
  expect(days).toEqual([
    { date: '2027-01-15', rates: { EUR: 0.92 } },
    { date: expect.any(String), rates: { EUR: bundledRates.rates.EUR } },
  ]);
  await server.close();
  expect(await served(await startTestServer(server))).toEqual(good);
});
