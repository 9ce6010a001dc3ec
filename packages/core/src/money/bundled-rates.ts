import type { Rates } from './convert';
import file from './rates.json';

/** From @fawazahmed0/currency-api (CC0), by scripts/update-rates.ts. `timestamp` is in seconds. */
export const bundledRates: { timestamp: number; base: 'USD'; rates: Rates } = { ...file, base: 'USD' };
