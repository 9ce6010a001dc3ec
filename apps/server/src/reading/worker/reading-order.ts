import type { TextItem } from 'pdfjs-dist/types/src/display/api';

const RIGHT_TO_LEFT_WORDS = /[\u05d0-\u06ff]+( [\u05d0-\u06ff]+)*/g;

/** Some programs set Arabic and Hebrew from left to right. Letters that can only end a word then begin one. */
const isSetBackwards = (words: string) => /(^| )[ةىךםןףץ]/.test(words) && !/[ةىךםןףץ]( |$)/.test(words);

/** PDF.js turns each piece of right-to-left text around, but not the pieces, which a browser prints from the left. */
export function inReadingOrder(items: TextItem[]): string {
  const pieces = items.flatMap((item) => (item.hasEOL ? [item, { ...item, str: '\n', dir: 'ltr' }] : item));
  const texts = pieces.map(({ str }) => str);
  const directions = pieces.map(({ str, dir }) => (dir === 'rtl' ? 'r' : /[^ \p{M}]/u.test(str) ? 'l' : ' '));
  for (const { index, 0: run } of directions.join('').matchAll(/r[r ]*r/g)) {
    const turned = pieces.slice(index, index + run.length).reverse();
    if (turned[0]?.transform[4] > turned.at(-1)?.transform[4])
      for (const [nth, { str }] of turned.entries()) texts[index + nth] = str;
  }
  return texts
    .join('')
    .normalize('NFKC')
    .replace(RIGHT_TO_LEFT_WORDS, (words) => (isSetBackwards(words) ? [...words].reverse().join('') : words));
}
