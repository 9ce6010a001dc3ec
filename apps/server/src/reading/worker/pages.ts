import type { Sharp } from 'sharp';

/** An opened PDF or image. Pages count from 1. */
export interface Pages {
  count: number;
  /** Upright. It may be larger than asked for. */
  picture(page: number, longestSide: number): Promise<Sharp>;
  textLayer(page: number): Promise<string>;
  close(): Promise<void>;
}
