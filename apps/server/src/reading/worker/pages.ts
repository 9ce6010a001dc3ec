import type { Sharp } from 'sharp';

/** An opened PDF or image. Pages count from 1. */
export interface Pages {
  count: number;
  /** Upright. It may be larger than asked for. */
  picture(page: number, side: number): Promise<Sharp>;
  textLayer(page: number): Promise<string>;
  close(): Promise<void>;
}

const SHEET_PROPORTION = 1.5;
const MOST_STRETCH = 4;

/** `side` is right for a sheet of paper. A till receipt or a long screenshot gets the same area, to stay legible. */
export function longestSideOf({ width, height }: { width: number; height: number }, side: number): number {
  const stretch = Math.sqrt(Math.max(width / height, height / width) / SHEET_PROPORTION);
  return Math.round(side * Math.min(Math.max(1, stretch), MOST_STRETCH));
}
