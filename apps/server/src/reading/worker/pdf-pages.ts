import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { limits } from '@organizer/core/limits';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { longestSideOf, type Pages } from './pages';
import type { Source } from './protocol';
import { inReadingOrder } from './reading-order';

const library = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

export async function openPdf({ bytes, password }: Source): Promise<Pages> {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    password,
    isEvalSupported: false,
    maxImageSize: limits.pixels,
    verbosity: VerbosityLevel.ERRORS,
    standardFontDataUrl: `${library}/standard_fonts/`,
    cMapUrl: `${library}/cmaps/`,
    wasmUrl: `${library}/wasm/`,
  }).promise;

  return {
    count: pdf.numPages,
    async picture(number, side) {
      const page = await pdf.getPage(number);
      const size = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({
        scale: longestSideOf(size, side) / Math.max(size.width, size.height),
      });
      const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
      const canvas = createCanvas(width, height);
      await page.render({ canvas: canvas as never, viewport }).promise;
      page.cleanup();
      return sharp(canvas.getContext('2d').getImageData(0, 0, width, height).data, {
        raw: { width, height, channels: 4 },
      });
    },
    async textLayer(number) {
      const page = await pdf.getPage(number);
      const text = inReadingOrder((await page.getTextContent()).items.filter((item) => 'str' in item));
      // What was typed into a form is not part of the page's own text.
      const entries = (await page.getAnnotations())
        .filter(({ fieldType }) => fieldType === 'Tx')
        .map(({ fieldValue }) => fieldValue);
      return [text, ...entries].join(' ').slice(0, limits.charactersRead);
    },
    close: () => pdf.destroy(),
  };
}
