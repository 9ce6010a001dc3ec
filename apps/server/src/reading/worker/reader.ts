// A process of its own: the only place where an uploaded file is parsed. It is given no key and no setting.
import { Worker } from 'node:worker_threads';
import { longestSideOf, type Pages } from './pages';
import type { Answer, Question, Tasks } from './protocol';

const MEMORY_LIMIT = 2 ** 30;
const RECOGNITION_SIDE = 2400;

// On a thread of its own, since a decoder may never give this one back.
new Worker(
  `setInterval(() => process.memoryUsage.rss() > ${MEMORY_LIMIT} && process.kill(process.pid, 'SIGKILL'), 50)`,
  { eval: true, execArgv: [] },
);
process.on('disconnect', () => process.exit());
// The server may have died while this was still loading.
if (!process.connected) process.exit();

let opened: Pages;

async function fitted(page: number, side: number) {
  const picture = await opened.picture(page, side);
  const longest = longestSideOf(await picture.metadata(), side);
  return picture
    .resize(longest, longest, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

const tasks: Tasks = {
  async open(source) {
    await opened?.close();
    opened =
      source.mimeType === 'application/pdf'
        ? await (await import('./pdf-pages')).openPdf(source)
        : await (await import('./image-pages')).openImage(source);
    return { pages: opened.count };
  },
  async draw(page, side) {
    const { data, info } = await (await fitted(page, side))
      .jpeg({ quality: 80 })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  },
  textLayer: (page) => opened.textLayer(page),
  async recognize(page, languages) {
    const picture = await (await fitted(page, RECOGNITION_SIDE))
      .grayscale()
      .png({ compressionLevel: 1 })
      .toBuffer();
    return (await import('./recognition')).recognizeText(picture, languages);
  },
};

process.on('message', async ({ task, input }: Question) => {
  const answer: Answer = await Reflect.apply(tasks[task], tasks, input).then(
    (output: unknown) => ({ output }),
    (error: Error) => ({ problem: error.name === 'PasswordException' ? 'password' : 'unreadable' }),
  );
  process.send?.(answer);
});
