import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { type Context, perContext } from '../platform/context';
import { readState, writeState } from '../platform/db/server-state';
import { keepRates } from './rate-history';
import { type RateTable, readRatesFile } from './rates-file';

const MAX_FILE_BYTES = 2 ** 20;

const cacheOf = perContext((): { fileVersion?: string; table?: Promise<RateTable> } => ({}));

async function loadRates(ctx: Context, file: string, size: number | undefined): Promise<RateTable> {
  if (size === undefined) return bundledRates;
  try {
    if (size > MAX_FILE_BYTES) throw new Error('the file is over 1 MB');
    const table = readRatesFile(await readFile(file));
    await keepRates(ctx.db, table);
    await writeState(ctx.db, 'rates', JSON.stringify(table));
    return table;
  } catch (error) {
    ctx.log.error({ cause: (error as Error).message }, 'rates.json was refused; the earlier rates stay');
    const lastGood = await readState(ctx.db, 'rates');
    return lastGood ? JSON.parse(lastGood) : bundledRates;
  }
}

/** The operator's rates.json, read again whenever it changes, or else the bundled rates. */
export function currentRates(ctx: Context): Promise<RateTable> {
  const file = join(ctx.config.DATA_DIR, 'rates.json');
  const { size, ctimeMs, ino } = statSync(file, { throwIfNoEntry: false }) ?? {};
  const [cache, fileVersion] = [cacheOf(ctx), `${ino} ${size} ${ctimeMs}`];
  if (!cache.table || cache.fileVersion !== fileVersion) {
    cache.table = loadRates(ctx, file, size);
    cache.fileVersion = fileVersion;
  }
  return cache.table;
}
