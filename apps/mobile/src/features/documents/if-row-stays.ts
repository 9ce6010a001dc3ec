const STAY = 100;

/** A row's query. A long scroll passes hundreds of rows, whose requests would soon meet the rate limit. */
export const ifRowStays =
  <Answer>(ask: () => Promise<Answer>) =>
  async ({ signal }: { signal: AbortSignal }): Promise<Answer> => {
    await new Promise((stayed) => setTimeout(() => stayed(null), STAY));
    if (signal.aborted) throw new Error('The row has gone');
    return ask();
  };
