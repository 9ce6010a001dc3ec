// Writes the currencies' names, and the bundled rates from the installed @fawazahmed0/currency-api (CC0). Update that package first.
import { writeFileSync } from 'node:fs';
import source from '@fawazahmed0/currency-api/v1/currencies/usd.min.json';
import { startOf } from '@organizer/core/dates/calendar-date';
import { currencyCodes } from '@organizer/core/money/currencies';

const perDollar: Record<string, number> = source.usd;
const rates = Object.fromEntries(
  currencyCodes.map((code) => [code, perDollar[code.toLowerCase()]]).filter(([, rate]) => rate),
);

writeFileSync(
  new URL('../packages/core/src/money/rates.json', import.meta.url),
  `${JSON.stringify({ timestamp: startOf(source.date) / 1000, base: 'USD', rates }, null, 1)}\n`,
);
console.log(`${Object.keys(rates).length} rates from ${source.date}`);

const names = new Intl.DisplayNames('en', { type: 'currency' });
writeFileSync(
  new URL('../packages/core/src/money/currency-names.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(currencyCodes.map((code) => [code, names.of(code)])), null, 2)}\n`,
);
