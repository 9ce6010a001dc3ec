import { folded } from './folded';

/** Pieces of a passage, in order. */
export type Snippet = { text: string; isMatch: boolean }[];

const [WORDS_BEFORE, WORDS_AFTER] = [4, 9];
const LONG_WORD = 40;

/**
 * The form in which searches compare: also without dashes and invisible marks, and with "m²" as "m2".
 * Arabic and Persian each have their own yeh and kaf, which share glyphs, so a PDF may give either.
 */
export const searchable = (text: string): string =>
  folded(text.normalize('NFKC'))
    .replace(/[\p{Pd}\p{Cf}\u0640]/gu, '')
    .replace(/[\u0649\u06cc]/g, '\u064a')
    .replace(/\u06a9/g, '\u0643');

export const searchWordsOf = (query: string): string[] =>
  searchable(query)
    .split(/[\s"“”„«»]+/)
    .filter(Boolean);

/**
 * The words around the whole phrase, or else around its longest word. `text` has single spaces between its words.
 * Folding moves letters, but not spaces, so a word has the same number in both forms.
 */
export function snippetOf(text: string, words: readonly string[]): Snippet {
  const foldedText = searchable(text);
  const telling = [words.join(' '), ...words]
    .sort((a, b) => b.length - a.length)
    .find((wanted) => foldedText.includes(wanted));
  if (!telling) return [];
  const before = foldedText.slice(0, foldedText.indexOf(telling)).split(' ');
  const [first, end] = [Math.max(0, before.length - 1 - WORDS_BEFORE), before.length + WORDS_AFTER];
  const all = text.split(' ', end + 1);
  const pieces = all.slice(first, end).flatMap((word): Snippet => {
    const found = words.map((wanted) => searchable(word).indexOf(wanted)).find((index) => index >= 0);
    // Scripts without spaces make very long words.
    const start = word.length > LONG_WORD ? Math.max(0, (found ?? 0) - 10) : 0;
    return [
      { text: ' ', isMatch: false },
      { text: word.slice(start, start + LONG_WORD), isMatch: found !== undefined },
    ];
  });
  const dots = (isCut: boolean) => (isCut ? [{ text: '…', isMatch: false }] : []);
  return [...dots(first > 0), ...pieces.slice(1), ...dots(all.length > end)];
}
