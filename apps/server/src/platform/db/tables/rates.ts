export interface RateTables {
  /** Each set of rates that the operator has supplied, as JSON, under its date. */
  rate_days: { date: string; rates: string };
}
