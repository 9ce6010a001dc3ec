import { MINUTE } from '@organizer/core/dates/instant';
import type { Downloads } from './types';

// The browser streams it to disk, and shows the progress.
const download = (href: string, name = '') =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

export const downloads: Downloads = {
  save: async (url) => download(url),

  async share(bytes, name, type) {
    const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    download(url, name);
    setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  },

  clear() {},
};
