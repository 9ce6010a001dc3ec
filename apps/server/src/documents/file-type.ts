import { ApiError } from '../platform/http/errors';

// Judged by the first bytes alone, while the rest is still arriving. General detectors need a TIFF's last bytes.
const signatures: Record<string, RegExp> = {
  'application/pdf': /^(\xef\xbb\xbf)?\s*%PDF-/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/heic': /^.{4}ftyphe(ic|ix|vc|vx)/s,
  'image/heif': /^.{4}ftypm[is]f1/s,
  'image/tiff': /^(II[*+]\0|MM\0[*+])/,
};

export function typeOf(firstChunk: Buffer): string {
  const head = firstChunk.toString('latin1', 0, 1024);
  const mimeType = Object.keys(signatures).find((type) => signatures[type]?.test(head));
  if (mimeType) return mimeType;
  throw new ApiError(
    415,
    'unsupported_file',
    'This kind of file cannot be kept. Choose a PDF, or a JPEG, PNG, WebP, HEIC or TIFF image.',
  );
}
