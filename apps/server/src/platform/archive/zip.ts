import type { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Attachment } from '../http/attachment';
import { fileNameOf } from './file-names';

export type ZipEntry = { path: string } & ({ bytes: Buffer } | { sizeBytes: number; open(): Readable });

/** More than an entry takes in the directory, besides its path. */
const ENTRY_BYTES = 100;

/** Streams one file at a time, inside one folder. Nothing is compressed, so the length is known and progress shows. */
export async function zipOf(title: string, entries: readonly ZipEntry[]): Promise<Attachment> {
  const name = fileNameOf(title, 'zip');
  const zip = new ZipFile();
  const content = zip.outputStream as PassThrough;
  const fail = (error: Error) => content.destroy(error);
  let reading: Readable | undefined;
  zip.on('error', fail);
  content.on('close', () => reading?.destroy());

  for (const entry of entries) {
    const path = `${name.replace(/\.zip$/, '')}/${entry.path}`;
    if ('bytes' in entry) zip.addBuffer(entry.bytes, path, { compress: false });
    else
      zip.addReadStreamLazy(path, { compress: false, size: entry.sizeBytes }, (start) => {
        reading = entry.open().on('error', fail);
        start(null, reading);
      });
  }
  // From a directory of 64 KB, yazl 3.3.1 counts on a ZIP64 ending that it writes only if told to.
  const directoryBytes = entries.reduce(
    (sum, { path }) => sum + ENTRY_BYTES + Buffer.byteLength(name + path),
    0,
  );
  const ending = { forceZip64Format: directoryBytes >= 0xffff, comment: '' };
  const sizeBytes = await new Promise<number>((known) => zip.end(ending, known as () => void));
  return { name, mimeType: 'application/zip', sizeBytes, content };
}
