import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, type Worker } from 'tesseract.js';

let engine: Promise<Worker> | undefined;

/** Tesseract wants all its languages in one folder. Given that, it downloads and caches nothing. */
async function startEngine(languages: Record<string, string>): Promise<Worker> {
  const langPath = await mkdtemp(join(tmpdir(), 'organizer-languages-'));
  try {
    for (const [code, file] of Object.entries(languages))
      await copyFile(file, join(langPath, `${code}.traineddata.gz`));
    return await createWorker(Object.keys(languages), OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Tesseract's confidence, out of 100. */
const SURE_ENOUGH = 60;

/** A scan may lie sideways or upside down, with nothing in the file that says so. */
export async function recognizeText(picture: Buffer, languages: Record<string, string>): Promise<string> {
  engine ??= startEngine(languages);
  let best = (await (await engine).recognize(picture)).data;
  for (const degrees of [180, 90, 270]) {
    if (best.confidence >= SURE_ENOUGH) break;
    const { data } = await (await engine).recognize(await sharp(picture).rotate(degrees).toBuffer());
    if (data.confidence > best.confidence) best = data;
  }
  return best.text;
}
