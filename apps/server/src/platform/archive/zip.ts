import type { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Attachment } from '../http/attachment';
import { fileNameOf } from './file-names';

export type ZipEntry = { path: string } & ({ bytes: Buffer } | { sizeBytes: number; open(): Readable });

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
  const sizeBytes = await new Promise<number>((known) => zip.end(undefined, known as () => void));
  return { name, mimeType: 'application/zip', sizeBytes, content };
}
