import { limits } from '@organizer/core/limits';
import sharp from 'sharp';
import type { Pages } from './pages';
import type { Source } from './protocol';

const withoutText = { textLayer: async () => '', close: async () => {} };

/** Sharp's own build has no decoder for HEIC. This one turns the picture upright by itself. */
async function openHeic(bytes: Uint8Array): Promise<Pages> {
  const { default: decoder } = await import('heic-decode');
  const images = await decoder.all({ buffer: bytes });
  try {
    const [first] = images;
    if (!first || first.width * first.height > limits.pixels) throw new RangeError('Too many pixels');
    const { data, width, height } = await first.decode();
    return {
      ...withoutText,
      count: 1,
      picture: async () => sharp(data, { raw: { width, height, channels: 4 } }),
    };
  } finally {
    images.dispose();
  }
}

export async function openImage({ bytes, mimeType }: Source): Promise<Pages> {
  if (mimeType.startsWith('image/hei')) return openHeic(bytes);
  const pageAt = (page: number) =>
    sharp(bytes, { page, autoOrient: true, limitInputPixels: limits.pixels, failOn: 'none' });
  const { pages = 1 } = await pageAt(0).metadata();
  return {
    ...withoutText,
    count: mimeType === 'image/tiff' ? pages : 1,
    picture: async (page) => pageAt(page - 1),
  };
}
