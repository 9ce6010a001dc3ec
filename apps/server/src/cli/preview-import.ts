import { readFile, stat } from 'node:fs/promises';
import { localDateOf } from '@organizer/core/dates/calendar-date';
import { orderOf } from '@organizer/core/dates/typed-date';
import { type Choices, type ImportedAsset, type Problem, Unreadable } from '@organizer/core/import/outcome';
import { checkImportSize, openImport, readImport } from '@organizer/core/import/read';
import { isCurrency } from '@organizer/core/money/currencies';
import { OperatorError } from '../platform/operator-error';

interface Options {
  json?: boolean;
  locale?: string;
  currency: string;
  sheet?: string;
}

function conventionsIn(locale: string): Pick<Choices, 'decimalMark' | 'dateOrder'> {
  try {
    const tag = locale.replace('_', '-');
    return {
      decimalMark: (1.5).toLocaleString(tag).includes(',') ? ',' : '.',
      dateOrder: orderOf(tag) === 'dmy' ? 'dmy' : 'mdy',
    };
  } catch {
    throw new OperatorError(`--locale ${locale} is not a locale. Give one such as en-US or de-DE.`);
  }
}

const describe = ({ stated, guessed, history }: ImportedAsset) => {
  const { amount, currency, date } = history.at(-1) ?? history[0];
  return {
    ...guessed,
    ...stated,
    currency,
    value: amount,
    date,
    history: history.map(({ date, amount }) => ({ date, value: amount })),
  };
};

const inWords = ({ row, message }: Problem) => (row ? `Row ${row}: ${message}` : message);

async function read(path: string, choices: Choices) {
  try {
    checkImportSize((await stat(path)).size);
    return await readImport(await openImport(await readFile(path), choices.today), choices);
  } catch (error) {
    throw error instanceof Unreadable || (error as NodeJS.ErrnoException).syscall
      ? new OperatorError((error as Error).message)
      : error;
  }
}

export async function previewImport(
  path: string,
  { json, locale, currency: typed, sheet }: Options,
): Promise<void> {
  const currency = typed.toUpperCase();
  if (!isCurrency(currency))
    throw new OperatorError(`--currency ${typed} is not a currency code. Give one such as EUR.`);
  const { question, problems, skipped, ...outcome } = await read(path, {
    currency,
    sheet,
    today: localDateOf(Date.now()),
    ...(locale && conventionsIn(locale)),
  });
  if (question) {
    const remedy = question.answers[0]?.choice.firstYear
      ? 'Write the year beside each month.'
      : 'Say so with --locale, such as en-US, en-GB or de-DE.';
    throw new OperatorError(`${question.text} ${remedy}`);
  }
  if (outcome.assets.length === 0)
    throw new OperatorError(['No asset could be read.', ...problems.slice(0, 10).map(inWords)].join('\n'));

  const assets = outcome.assets.map(describe);
  if (json) return console.log(JSON.stringify({ assets, problems, skipped }, null, 2));
  console.table(
    assets.map(({ name, kind, isLiability, value, currency, date, history }) => ({
      name,
      kind: isLiability ? 'debt' : kind,
      value,
      currency,
      date,
      values: history.length,
    })),
  );
  for (const remark of [...problems, ...skipped]) console.log(inWords(remark));
}
