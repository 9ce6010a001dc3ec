import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { DAY, SECOND } from '@organizer/core/dates/instant';
import type { Rates } from '@organizer/core/money/convert';
import { decoded } from '@organizer/core/text/decoded';
import { formatFileSize } from '@organizer/core/text/file-size';
import { unzipSync } from 'fflate';
import { readEcbCsv, readEcbXml } from './ecb';
import { readJsonRates } from './spec-json';

export const MAX_RATES_BYTES = 20 * 2 ** 20;

export interface RateDay {
  /** Seconds since 1970. */
  timestamp: number;
  rates: Rates;
}

export function checkRatesSize(bytes: number): void {
  if (bytes > MAX_RATES_BYTES) throw new Error(`it is over the limit of ${formatFileSize(MAX_RATES_BYTES)}`);
}

function unpacked(bytes: Uint8Array): Uint8Array {
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK') return bytes;
  let taken = 0;
  const [file] = Object.values(
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        checkRatesSize(originalSize);
        return /^[^/]+\.(csv|xml|json)$/i.test(name) && taken++ === 0;
      },
    }),
  );
  if (!file) throw new Error('the ZIP holds no CSV, XML or JSON file');
  return file;
}

/** Oldest first. Throws with the cause. */
export function readRatesFile(bytes: Uint8Array, now: number): RateDay[] {
  const [text, today] = [decoded(unpacked(bytes)), utcDateOf(now)];
  const start = text.trimStart()[0];
  const days =
    start === '{' ? [readJsonRates(text)] : start === '<' ? readEcbXml(text, today) : readEcbCsv(text, today);
  if (days.length === 0) throw new Error('it holds no rates');
  // Such a day would outrank every real one.
  if (days.some(({ timestamp }) => timestamp * SECOND > now + DAY))
    throw new Error('its date is in the future');
  return days.sort((a, b) => a.timestamp - b.timestamp);
}
