// Letters and marks that Unicode does not take apart.
const plainForms: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNPLAIN = new RegExp(`[\\p{M}${Object.keys(plainForms).join('')}]`, 'gu');

/** For comparing what people type: without case or accents. */
export const folded = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(UNPLAIN, (character) => plainForms[character] ?? '')
    .trim();
