export interface RateTables {
  /** Every rate that the operator has supplied. */
  rates: { currency: string; date: string; per_dollar: number };
}
