import { restoreSession, session } from '../../data/session';
import { ownerScreens } from './owner-screen';

let underWay: Promise<void> | undefined;

async function findOwner(): Promise<void> {
  await restoreSession();
  const current = session.get();
  if (current.status === 'signed-in')
    void ownerScreens.fetchAhead().then((module) => module?.openAhead(current.ownerId));
}

/** Learns who is signed in, and begins to open their copy while the screens around it are still being drawn. */
export async function startUp(): Promise<void> {
  if (session.get().status !== 'loading') return;
  underWay ??= findOwner().finally(() => {
    underWay = undefined;
  });
  return underWay;
}
