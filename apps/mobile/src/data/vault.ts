import { SECOND } from '@organizer/core/dates/instant';
import { addNetworkStateListener } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { databaseAccess } from '../platform/database-access';
import { deviceFiles } from '../platform/device-files';
import { downloads } from '../platform/downloads';
import { notifications } from '../platform/notifications';
import { databaseOn } from './database';
import { editsOn } from './edits';
import { keepTrying } from './keep-trying';
import { observable } from './observable';
import { papersOn } from './papers';
import { pull } from './pull';
import { pushBatch } from './push';
import { endSession } from './session';
import { openStore, type Store } from './store';
import { sendUploads } from './uploads';

async function openStoreOf(ownerId: string): Promise<Store> {
  await databaseAccess.exclusively();
  const key = await databaseAccess.key();
  const db = await openDatabaseAsync(`owner-${ownerId}.db`);
  if (key) await db.execAsync(`pragma key = "x'${key}'"`);
  return openStore(await databaseOn(db));
}

const openedAhead = new Map<string, Promise<Store>>();

/** For the next `openVault`, which also hears of a failure. */
export function openAhead(ownerId: string): void {
  const opening = openStoreOf(ownerId);
  opening.catch(() => {});
  openedAhead.set(ownerId, opening);
}

/** One owner's copy on this device, and the work that keeps it in step with the server. */
export async function openVault(ownerId: string) {
  const opening = openedAhead.get(ownerId) ?? openStoreOf(ownerId);
  openedAhead.delete(ownerId);
  const store = await opening;
  const isOffline = observable(false);

  // Pulling comes first, because it corrects the queue's stamps and notices a restored server.
  const sync = keepTrying(async () => {
    try {
      do await pull(store);
      while (await pushBatch(store));
      isOffline.set(false);
    } catch (error) {
      isOffline.set(true);
      throw error;
    }
  });
  const papers = papersOn(store, ownerId);
  const uploads = keepTrying(() => papers.letGoOfDeleted().then(() => sendUploads(store, sync.run)));
  const catchUp = () => void Promise.all([sync.run(), uploads.run()]);

  return {
    snapshot: store.snapshot,
    isOffline,
    papers,
    syncNow: sync.run,
    // The screen shows an edit first.
    edits: editsOn(store, () => setTimeout(catchUp, SECOND / 10)),
    remember: (name: string, value: unknown) => store.update(() => ({ settings: [[name, value]] })),

    /** Gives back the way to stop, which is for good. */
    start(): () => void {
      const subscriptions = [
        addNetworkStateListener(catchUp),
        AppState.addEventListener('change', (state) => state === 'active' && catchUp()),
      ];
      catchUp();
      downloads.clear();
      return () => {
        for (const subscription of subscriptions) subscription.remove();
        sync.stop();
        uploads.stop();
      };
    },

    async signOut(): Promise<void> {
      for (const id of store.snapshot.get().uploads.keys()) await deviceFiles.discard(id);
      downloads.clear();
      await papers.letGoOfAll();
      await notifications?.clear();
      await store.wipe();
      await endSession();
    },
  };
}

export type Vault = Awaited<ReturnType<typeof openVault>>;
