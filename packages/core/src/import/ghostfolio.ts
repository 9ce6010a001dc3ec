import { z } from 'zod';
import type { Cell } from './cells';
import { type Problem, Unreadable } from './outcome';

const text = z.string().nullish();
const amount = z
  .union([z.number().transform((number): Cell => ({ number: String(number) })), z.string()])
  .nullish();

const exportSchema = z.object({
  accounts: z.array(
    z.object({
      name: z.string(),
      currency: text,
      comment: text,
      platformId: text,
      balance: amount,
      balances: z.array(z.object({ date: z.string(), value: amount })).nullish(),
    }),
  ),
  platforms: z.array(z.object({ id: z.string(), name: text })).nullish(),
  activities: z.array(z.unknown()).nullish(),
});

function parse(json: string): z.infer<typeof exportSchema> {
  try {
    return exportSchema.parse(JSON.parse(json));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? `${error.issues[0]?.path.join('.') || 'the list of accounts'} is missing or wrong`
        : 'the JSON is damaged';
    throw new Unreadable(`This is not a Ghostfolio export: ${cause}.`);
  }
}

/** As the table that the same accounts would make in a spreadsheet, with a row for each balance. */
export function readGhostfolio(json: string): { rows: Cell[][]; problems: Problem[] } {
  const { accounts, platforms, activities } = parse(json);
  const rows = accounts.flatMap(({ name, currency, comment, platformId, balance, balances }) => {
    const account = [
      name,
      platforms?.find(({ id }) => id === platformId)?.name ?? '',
      comment ?? '',
      'investment',
      currency ?? '',
    ];
    return (balances?.length ? balances : [{ date: '', value: balance }]).map(({ date, value }) => [
      ...account,
      date,
      value ?? '',
    ]);
  });
  const message =
    'Only the accounts’ cash balances are read. Ghostfolio’s file has no values for the securities in them, so add those yourself.';
  return {
    rows: [['Name', 'Institution', 'Notes', 'Kind', 'Currency', 'Date', 'Value'], ...rows],
    problems: activities?.length ? [{ message }] : [],
  };
}
