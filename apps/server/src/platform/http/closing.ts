import type { Socket } from 'node:net';
import { SECOND } from '@organizer/core/dates/instant';
import type { App } from './app-type';

const TIME_TO_FINISH = 20 * SECOND;

/** Call before listening. Gives back a way to close the app that no client can hold up for long. */
export function closerOf(app: App): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  return () => {
    const deadline = performance.now() + TIME_TO_FINISH;
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      // Browsers and proxies open connections ahead of need, and Node does not count those as idle.
      for (const socket of sockets)
        if (socket.bytesRead === 0 || performance.now() > deadline) socket.destroy();
    }, 50);
    return app.close().finally(() => clearInterval(sweep));
  };
}
