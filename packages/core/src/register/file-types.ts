import { limits } from '../limits';
import { formatFileSize } from '../text/file-size';
import type { StoredFile } from './document';

/** What the vault takes, with each type's usual extension. */
export const fileExtensions: Readonly<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/tiff': 'tiff',
};

// Judged by the first bytes alone, while the rest is still arriving. General detectors need a TIFF's last bytes.
const signatures: Record<string, RegExp> = {
  'application/pdf': /^(\xef\xbb\xbf)?\s*%PDF-/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF[\s\S]{4}WEBP/,
  'image/heic': /^[\s\S]{4}ftyphe(ic|ix|vc|vx)/,
  'image/heif': /^[\s\S]{4}ftypm[is]f1/,
  'image/tiff': /^(II[*+]\0|MM\0[*+])/,
};

export const UNSUPPORTED_FILE =
  'This kind of file cannot be kept. Choose a PDF, or a JPEG, PNG, WebP, HEIC or TIFF image.';

export function mimeTypeOf(bytes: Uint8Array): string | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 1024));
  return Object.keys(signatures).find((type) => signatures[type]?.test(head));
}

/** "scan_home-insurance.pdf" becomes "Scan home insurance". */
export function titleFor(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .replace(/_+|(?<=\p{L})-(?=\p{L})/gu, ' ')
    .trim()
    .slice(0, limits.titleLength);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export const describeFile = ({ mimeType, sizeBytes }: StoredFile): string =>
  `${fileExtensions[mimeType]?.toUpperCase() ?? 'File'} · ${formatFileSize(sizeBytes)}`;

export function fileSizeProblem(bytes: number): string | null {
  if (bytes === 0) return 'This file is empty.';
  if (bytes <= limits.fileBytes) return null;
  return `This file is ${formatFileSize(bytes)}, and the limit is ${formatFileSize(limits.fileBytes)}. A scan at lower quality will be smaller.`;
}
