import { MINUTE } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { CannotRead, type Reader } from './reader-process';
import type { Drawing, Problem, Source } from './worker/protocol';

export const READING_TIME_LIMIT = 5 * MINUTE;
const THUMBNAIL_SIDE = 160;
/** A scanner's stamp or a page number is not a text layer. */
const SHORTEST_TEXT_LAYER = 300;

export interface Extract {
  pages: number;
  text: string;
  thumbnail?: Drawing;
  problem?: Problem;
}

/** NFKC undoes the ligatures that PDFs are set in. A word that was broken over two lines is joined again. */
const inOneLine = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/(?<=\p{L}[-\u2010\xad])\n+/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Keeps whatever was read before a limit or a failure. */
export async function extract(
  reader: Reader,
  source: Source,
  languages: Record<string, string>,
): Promise<Extract> {
  const result: Extract = { pages: 0, text: '' };
  const endsAt = performance.now() + READING_TIME_LIMIT;
  let recognized = 0;
  try {
    result.pages = (await reader.ask('open', source)).pages;
    result.thumbnail = await reader.ask('draw', 1, THUMBNAIL_SIDE);
    for (let page = 1; page <= Math.min(result.pages, limits.pagesRead); page++) {
      if (result.text.length >= limits.charactersRead || performance.now() > endsAt) break;
      const layer = inOneLine(await reader.ask('textLayer', page));
      const isScan = layer.length < SHORTEST_TEXT_LAYER && recognized++ < limits.pagesRecognized;
      result.text += ` ${layer}`;
      const seen = isScan ? inOneLine(await reader.ask('recognize', page, languages)) : '';
      if (seen !== layer) result.text += ` ${seen}`;
    }
  } catch (error) {
    if (!(error instanceof CannotRead)) throw error;
    if (!result.thumbnail) result.problem = error.problem;
  }
  return { ...result, text: inOneLine(result.text.slice(0, limits.charactersRead)) };
}
