import { createRequire } from 'node:module';
import type { Config } from '../config';
import { OperatorError } from '../platform/operator-error';

/** The trained data of each language in OCR_LANGUAGES, by its code. */
export function languageFiles({ OCR_LANGUAGES }: Config): Record<string, string> {
  const fileOf = (code: string) => {
    try {
      return createRequire(import.meta.url).resolve(
        `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
      );
    } catch {
      throw new OperatorError(
        `OCR_LANGUAGES names "${code}". Install it first: npm install @tesseract.js-data/${code}`,
      );
    }
  };
  return Object.fromEntries(OCR_LANGUAGES.map((code) => [code, fileOf(code)]));
}
