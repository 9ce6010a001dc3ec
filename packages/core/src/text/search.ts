import { folded } from './folded';

/** Pieces of a passage, in order. */
export type Snippet = { text: string; isMatch: boolean }[];

const [WORDS_BEFORE, WORDS_AFTER] = [4, 9];
const LONG_WORD = 40;

export const searchWordsOf = (query: string): string[] =>
  folded(query)
    .split(/[\s"“”„«»]+/)
    .filter(Boolean);

export const hasEveryWord = (text: string, words: readonly string[]): boolean =>
  words.every((word) => folded(text).includes(word));

/**
 * The words around the first match. `text` has single spaces between its words, and `foldedText` is its folded form:
 * folding moves letters, but not spaces, so a word has the same number in both.
 */
export function snippetOf(text: string, foldedText: string, words: readonly string[]): Snippet {
  const at = Math.min(...words.map((word) => foldedText.indexOf(word)).filter((index) => index >= 0));
  if (at === Infinity) return [];
  const before = foldedText.slice(0, at).split(' ');
  const [first, end] = [Math.max(0, before.length - 1 - WORDS_BEFORE), before.length + WORDS_AFTER];
  const all = text.split(' ', end + 1);
  const pieces = all.slice(first, end).flatMap((word): Snippet => {
    const found = words.map((wanted) => folded(word).indexOf(wanted)).find((index) => index >= 0);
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
