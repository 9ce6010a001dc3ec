import type { DatabaseAccess } from './types';

const tabs = new BroadcastChannel('database');
let held: Promise<void> | undefined;

export const databaseAccess: DatabaseAccess = {
  key: async () => null,
  // A browser clears a site's sign-in together with its files.
  isNewInstall: () => false,
  exclusively() {
    // SQLite keeps its files until the page goes, so the lock is held as long, and giving way means leaving.
    // A tab that only waits leaves too, or it would be served before the one that asked.
    tabs.onmessage = () => window.location.replace('/app/elsewhere.html');
    held ??= new Promise((granted) =>
      navigator.locks.request('database', () => {
        granted();
        return new Promise(() => {});
      }),
    );
    return held;
  },
  takeOver: () => tabs.postMessage('let go'),
};
