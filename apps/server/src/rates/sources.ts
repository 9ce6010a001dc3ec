import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, SECOND } from '@organizer/core/dates/instant';
import { type Context, perContext } from '../platform/context';
import { readInstant, writeState } from '../platform/db/server-state';
import type { RateDay } from './rates-file';
import { latestRates, storeRates } from './stored-rates';

/** A little under a day, so that the hourly job does not slip an hour each time. */
const REFRESH_AFTER = 23.5 * HOUR;

const reader = () => import('./rates-file');

export async function loadRatesFile(ctx: Context, path: string): Promise<RateDay[]> {
  const { checkRatesSize, readRatesFile } = await reader();
  checkRatesSize(statSync(path).size);
  const days = readRatesFile(await readFile(path), ctx.clock.now());
  await storeRates(ctx.db, days);
  return days;
}

const refused = (ctx: Context, source: string) => (error: Error) =>
  ctx.log.error({ source, cause: error.message }, 'rates were refused; the earlier ones stay');

const placedFile = perContext((): { version?: string; loading?: Promise<unknown> } => ({}));

/** Takes in the rates.json of the data folder whenever it has changed. */
export async function noticePlacedFile(ctx: Context): Promise<void> {
  const path = join(ctx.config.DATA_DIR, 'rates.json');
  const [found, placed] = [statSync(path, { throwIfNoEntry: false }), placedFile(ctx)];
  const version = found && `${found.ino} ${found.size} ${found.ctimeMs}`;
  if (version && version !== placed.version)
    Object.assign(placed, { version, loading: loadRatesFile(ctx, path).catch(refused(ctx, 'rates.json')) });
  await placed.loading;
}

export const currentRates = (ctx: Context) => noticePlacedFile(ctx).then(() => latestRates(ctx.db));

async function download(ctx: Context, url: string): Promise<void> {
  const { checkRatesSize, readRatesFile } = await reader();
  const response = await fetch(url, { signal: AbortSignal.timeout(30 * SECOND) });
  if (!response.ok || !response.body) throw new Error(`the answer was ${response.status}`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    checkRatesSize(size);
    chunks.push(chunk);
  }
  await storeRates(ctx.db, readRatesFile(Buffer.concat(chunks), ctx.clock.now()));
  await writeState(ctx.db, 'rates_fetched_at', String(ctx.clock.now()));
}

/** Daily, or at every run of the job while it fails. */
export async function refreshRates(ctx: Context): Promise<void> {
  const { RATES_URL } = ctx.config;
  if (RATES_URL && ctx.clock.now() - (await readInstant(ctx.db, 'rates_fetched_at')) >= REFRESH_AFTER)
    await download(ctx, RATES_URL).catch(refused(ctx, 'RATES_URL'));
}
