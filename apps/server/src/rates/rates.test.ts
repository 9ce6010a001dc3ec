import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { DAY, HOUR } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { converterTo } from '@organizer/core/money/convert';
import { toDecimal, toFixed } from '@organizer/core/money/decimal';
import { zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { loadRatesFile } from './sources';

const json = (rates, rest = {}) => JSON.stringify({ timestamp: 1800000000, base: 'USD', rates, ...rest });
const DAILY = 'Date, USD, JPY, \n13 April 2026, 1.1684, 186.75, \n';
const HISTORY =
  'Date,USD,JPY,CYP,RUB,\n2026-04-13,1.1684,186.75,N/A,N/A,\n2026-04-10,1.25,190,N/A,N/A,\n2022-03-01,2,128,N/A,117,\n';
const xml = (quote) =>
  `<?xml version="1.0"?><gesmes:Envelope xmlns:gesmes="g"><Cube><Cube time='2026-04-13'><Cube currency='USD' rate='1.1684'/><Cube currency='JPY' rate='186.75'/></Cube></Cube></gesmes:Envelope>`.replaceAll(
    "'",
    quote,
  );

async function start(options?) {
  const server = await startTestServer(options);
  mkdirSync(server.ctx.config.DATA_DIR, { recursive: true });
  const place = (content, name = 'rates.json') => {
    writeFileSync(join(server.ctx.config.DATA_DIR, name), content);
    return join(server.ctx.config.DATA_DIR, name);
  };
  return {
    server,
    place,
    load: (content) => loadRatesFile(server.ctx, place(content, 'download')),
    served: async () => (await server.call('GET', '/rates')).json(),
  };
}

test('the operator’s file is picked up while serving, and a broken one changes nothing, even after a restart', async () => {
  const { server, place, served } = await start();
  expect(await served()).toMatchObject(bundledRates);

  place(`\uFEFF${json({ EUR: '0.92', BTC: 0.00001, GBp: 79 }, { base: 'usd' })}\r\n`);
  const good = await served();
  expect(good).toMatchObject({
    timestamp: 1800000000,
    rates: { ...bundledRates.rates, EUR: 0.92 },
    dates: { EUR: '2027-01-15' },
  });
  for (const broken of [
    '{"timestamp":',
    json({ EUR: 0 }),
    json({ EUR: 'x' }),
    json({}),
    json({ USD: 1.1 }),
    json({ GBP: 1 }, { base: 'EUR' }),
    json({ EUR: 2 }, { timestamp: 1900000000 }),
  ]) {
    place(broken);
    expect(await served()).toEqual(good);
  }
  await server.close();
  expect(await (await start(server)).served()).toEqual(good);
});

test.each([
  ['daily CSV', DAILY],
  ['history CSV', HISTORY],
  ['ZIP', zipSync({ 'hist.csv': Buffer.from(HISTORY) })],
  ['XML', xml("'")],
  ['XML in double quotes', xml('"')],
])('the ECB’s %s updates its currencies and keeps the others, each with its date', async (_form, file) => {
  const { load, served } = await start();
  await load(file);
  const { rates, dates } = await served();
  expect(toFixed(converterTo('USD', rates)(toDecimal(1000), 'EUR'), 2)).toBe('1168.40');
  expect([rates.RUB, dates.JPY, dates.RUB === dates.JPY]).toEqual([
    bundledRates.rates.RUB,
    '2026-04-13',
    false,
  ]);
});

test('an older file only adds history, of which a device gets just the days that it asks for', async () => {
  const { server, load, served } = await start();
  await load(json({ EUR: 0.92 }));
  await load(HISTORY);
  expect((await served()).rates.EUR).toBe(0.92);
  const { days } = (
    await (await server.addOwner()).call('GET', '/rates/history?currencies=EUR&dates=2026-04-12,2020-01-01')
  ).json();
  expect(days.slice(1)).toEqual([
    { date: '2022-03-01', rates: { EUR: 0.5 } },
    { date: '2026-04-10', rates: { EUR: 0.8 } },
  ]);
});

test.each([
  ['Date,USD\n2026-04-13,abc', 'USD on 2026-04-13'],
  ['Date,USD,JPY\n2026-04-13,1,1684,186,75', 'one cell for each'],
  ['Hello', 'neither'],
  ['<html></html>', 'no rates'],
  [xml('"').slice(0, -40), ''],
])('a faulty file %# is refused with its cause', async (file, cause) =>
  expect((await start()).load(file)).rejects.toThrow(cause || undefined),
);

test('RATES_URL is fetched once a day, and every hour while it fails', async () => {
  const answers = [DAILY, null, json({ EUR: 0.5 })];
  const source = createServer((_request, response) => {
    const answer = answers.shift();
    response.writeHead(answer ? 200 : 503).end(answer);
  }).listen(0, '127.0.0.1');
  await once(source, 'listening');
  onTestFinished(() => void source.close());
  const { server, served } = await start({
    env: { RATES_URL: `http://127.0.0.1:${source.address().port}/rates` },
  });

  const seen = [];
  for (const wait of [0, HOUR, DAY, HOUR]) {
    server.clock.advance(wait);
    await server.runJob();
    seen.push([answers.length, (await served()).dates.EUR]);
  }
  expect(seen).toEqual([
    [2, '2026-04-13'],
    [2, '2026-04-13'],
    [1, '2026-04-13'],
    [0, '2027-01-15'],
  ]);
});
