import { type NumberedRow, textOf } from './cells';
import { monthCalled } from './dates';
import { HEADER_WITHIN } from './header';
import type { Choices, Question } from './outcome';

const yearIn = (text: string) => /^\D*((?:19|20)\d\d)\D*$/.exec(text)?.[1];

/** Each with the number of new years since the first. */
function monthsIn({ cells }: NumberedRow) {
  let [years, before] = [0, 0];
  return cells.flatMap((cell, place) => {
    const month = monthCalled(textOf(cell));
    if (!month) return [];
    if (before) years += Number(before - month >= 6) - Number(month - before > 6);
    before = month;
    return [{ place, name: textOf(cell), years }];
  });
}

/** Gives headings such as "Jan, Feb" their year: the one above them, the title's, the sheet's, or the owner's answer. */
export function withYears(
  rows: NumberedRow[],
  sheetName: string,
  choices: Choices,
): NumberedRow[] | Question {
  const index = rows.slice(0, HEADER_WITHIN).findIndex((row) => monthsIn(row).length > 1);
  const header = rows[index];
  const months = header ? monthsIn(header) : [];
  const [first] = months;
  if (!header || !first) return rows;

  const above = rows.slice(0, index + 1).map(({ cells }) => cells.map(textOf));
  const stated = months.map(({ place }) =>
    [sheetName, ...above.flat(), ...above.flatMap((texts) => texts.slice(0, place + 1))]
      .map(yearIn)
      .filter(Boolean)
      .at(-1),
  );
  const isStated = months.every(({ years }, nth) => Number(stated[nth]) === Number(stated[0]) + years);
  const firstYear = isStated ? Number(stated[0]) : choices.firstYear;
  if (!firstYear)
    return {
      text: `Row ${header.row} has months with no year. Which year is the first of them, “${first.name}”, in?`,
      answers: [0, 1, 2]
        .map((ago) => Number(choices.today.slice(0, 4)) - ago)
        .map((year) => ({ label: String(year), choice: { firstYear: year } })),
    };

  const cells = [...header.cells];
  for (const { place, name, years } of months) cells[place] = `${name} ${firstYear + years}`;
  // A row of years would be taken for the headings.
  const titles = rows.slice(0, index).filter((_, row) => !above[row]?.some((text) => yearIn(text) === text));
  return [...titles, { ...header, cells }, ...rows.slice(index + 1)];
}
