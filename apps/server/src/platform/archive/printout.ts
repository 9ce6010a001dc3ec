import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import PdfDocument from 'pdfkit';

const fontFile = (name: string) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const styles = {
  title: { font: 'bold', size: 20, above: 0, color: '#174A40' },
  heading: { font: 'bold', size: 13, above: 18, color: '#174A40' },
  item: { font: 'bold', size: 10.5, above: 9, color: '#1D2421' },
  paragraph: { font: 'plain', size: 10.5, above: 7, color: '#1D2421' },
  detail: { font: 'plain', size: 9.5, above: 1, color: '#414743' },
} as const;

export type Passage = [style: keyof typeof styles, text: string];

const MISSING = '□';
const MISSING_NOTE = `Some characters cannot be printed here, and show as ${MISSING}. They are whole on the screen, and in the spreadsheet of a full download.`;
const PAGE_MARGIN = 56;
const ROOM_FOR_AN_ENTRY = 60;

const RIGHT_TO_LEFT = '[\\p{sc=Hebrew}\\p{sc=Arabic}]';
const OTHER = '[^\\s\\p{M}\\p{sc=Hebrew}\\p{sc=Arabic}]';

/**
 * PDFKit sets words from left to right, and turns round each whole word that has right-to-left letters. So a phrase
 * is joined into one word, and whatever must not be turned, above all a number, is set apart from it.
 */
const forWordByWord = (text: string) =>
  text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٬', ',')
    .replaceAll('٫', '.')
    .replace(
      new RegExp(`(?<=${RIGHT_TO_LEFT}\\p{M}*)(?=${OTHER})|(?<=${OTHER})(?=${RIGHT_TO_LEFT})`, 'gu'),
      ' ',
    )
    .replace(new RegExp(`(?<=${RIGHT_TO_LEFT}) (?=${RIGHT_TO_LEFT})`, 'gu'), '\u00a0')
    // The first space is turned round with its word, so a second one keeps the next word apart.
    .replace(new RegExp(`(?<=${RIGHT_TO_LEFT}\\p{M}*) `, 'gu'), '  ');

type WithFont = { _font: { font: { hasGlyphForCodePoint(codePoint: number): boolean } } };

/** A PDF of plain passages. A character that the font lacks is marked and explained, never dropped. */
export async function printoutOf(passages: readonly Passage[]): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A4', margin: PAGE_MARGIN, lang: 'en', font: fontFile('DejaVuSans') });
  const bytes = buffer(pdf);
  pdf.registerFont('plain', fontFile('DejaVuSans')).registerFont('bold', fontFile('DejaVuSans-Bold'));

  function printable([style, text]: Passage): Passage {
    const { font } = (pdf.font(styles[style].font) as unknown as WithFont)._font;
    const marked = text
      .normalize()
      .replace(/\r\n?/g, '\n')
      .replaceAll('\t', ' ')
      .replace(/[^\n -~]/gu, (character) =>
        font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : MISSING,
      );
    return [style, forWordByWord(marked)];
  }
  const printed = passages.filter(([, text]) => text).map(printable);
  if (printed.some(([, text]) => text.includes(MISSING))) printed.splice(1, 0, ['paragraph', MISSING_NOTE]);

  for (const [index, [style, text]] of printed.entries()) {
    const { font, size, above, color } = styles[style];
    if (font === 'bold' && pdf.y > pdf.page.maxY() - ROOM_FOR_AN_ENTRY) pdf.addPage();
    else pdf.y += above;
    pdf.font(font).fontSize(size).fillColor(color).text(text, { lineGap: 2 });
    if (index % 50 === 49) await yieldToRequests();
  }
  pdf.end();
  return bytes;
}
