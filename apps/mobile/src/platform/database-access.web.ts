import type { DatabaseAccess } from './types';

const tabs = new BroadcastChannel('database');
let held: Promise<void> | undefined;

export const databaseAccess: DatabaseAccess = {
  key: async () => null,
  // A browser clears a site's sign-in together with its files.
  isNewInstall: () => false,
  exclusively() {
    held ??= new Promise((granted) =>
      navigator.locks.request('database', () => {
        // SQLite keeps its files until the page goes, so the lock is held as long, and giving way means leaving.
        tabs.onmessage = () => window.location.replace('/app/elsewhere.html');
        granted();
        return new Promise(() => {});
      }),
    );
    return held;
  },
  takeOver: () => tabs.postMessage('let go'),
};
