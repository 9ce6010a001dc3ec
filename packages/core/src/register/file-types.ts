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

export const describeFile = ({ mimeType, sizeBytes }: StoredFile): string =>
  `${fileExtensions[mimeType]?.toUpperCase() ?? 'File'} · ${formatFileSize(sizeBytes)}`;

export function fileSizeProblem(bytes: number): string | null {
  if (bytes === 0) return 'This file is empty.';
  if (bytes <= limits.fileBytes) return null;
  return `This file is ${formatFileSize(bytes)}, and the limit is ${formatFileSize(limits.fileBytes)}. A scan at lower quality will be smaller.`;
}
