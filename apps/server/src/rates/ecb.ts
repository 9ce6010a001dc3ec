import { startOf } from '@organizer/core/dates/calendar-date';
import { SECOND } from '@organizer/core/dates/instant';
import { orderShownBy, readDate } from '@organizer/core/import/dates';
import { isCurrency } from '@organizer/core/money/currencies';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import type { RateDay } from './rates-file';

/** The ECB quotes units per euro, and we keep units per dollar. */
function dayOf(dateText: string, perEuro: [code: string, rate: string][], today: string): RateDay {
  const date = orderShownBy(dateText) === 'either' ? null : readDate(dateText, { today, dateOrder: 'dmy' });
  if (!date) throw new Error(`"${dateText}" is not a date such as 2026-04-13`);
  const rates = new Map([['EUR', 1]]);
  for (const [code, text] of perEuro) {
    if (!isCurrency(code) || /^(N\/A|-)?$/i.test(text)) continue;
    const rate = Number(text.replace(',', '.'));
    if (!(rate > 0 && rate < Infinity))
      throw new Error(`the rate of ${code} on ${date} is "${text}", which is not a number above zero`);
    rates.set(code, rate);
  }
  const dollar = rates.get('USD');
  if (!dollar) throw new Error(`there is no rate for USD on ${date}`);
  return {
    timestamp: startOf(date) / SECOND,
    rates: Object.fromEntries([...rates].map(([code, rate]) => [code, rate / dollar])),
  };
}

export function readEcbCsv(text: string, today: string): RateDay[] {
  const table = text
    .replace(/\r\n?/g, '\n')
    .slice(Math.max(0, text.replace(/\r\n?/g, '\n').search(/^\W*date\W.*\busd\b/im)));
  const delimiter = /^\W*date[" ]*([,;\t|])/i.exec(table)?.[1];
  if (!delimiter)
    throw new Error(
      'it is neither our JSON nor one of the ECB’s files, whose first columns are Date and USD',
    );
  const [[, ...codes] = [], ...rows] = Papa.parse<string[]>(table, {
    delimiter,
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  }).data;
  return rows.map(([date = '', ...rates]) => {
    if (rates.slice(codes.length).some(Boolean) || rates.length < codes.filter(Boolean).length)
      throw new Error(`the row of ${date} does not have one cell for each heading`);
    return dayOf(
      date,
      codes.map((code, place) => [code.toUpperCase(), rates[place] ?? '']),
      today,
    );
  });
}

type Cube = { time?: string; currency?: string; rate?: string; Cube?: Cube[] };

export function readEcbXml(text: string, today: string): RateDay[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    processEntities: false,
    isArray: (name) => name === 'Cube',
  });
  const { Envelope }: { Envelope?: Cube } = parser.parse(text.trim(), true);
  return (Envelope?.Cube?.[0]?.Cube ?? []).map(({ time = '', Cube = [] }) =>
    dayOf(
      time,
      Cube.map(({ currency = '', rate = '' }) => [currency, rate]),
      today,
    ),
  );
}
