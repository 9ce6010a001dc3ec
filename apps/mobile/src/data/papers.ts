import { drawPage, getDocumentLink } from '@organizer/core/api/documents';
import type { AnswerOf } from '@organizer/core/api/endpoint';
import { limits } from '@organizer/core/limits';
import type { VaultDocument } from '@organizer/core/register/document';
import { deviceFiles } from '../platform/device-files';
import { onOwnServer, refusedFor, Unreachable } from './http';
import { readSealed, writeSealed } from './sealed-files';
import { api } from './session';
import type { Store, Stored } from './store';

export type Page = AnswerOf<typeof drawPage>;

const KEPT = 'kept ';
export const isKept = ({ settings }: Stored, id: string): boolean => settings.has(KEPT + id);

async function fetchOriginal(id: string): Promise<Uint8Array> {
  const { url } = await api(getDocumentLink, { params: { id } });
  const bytes = await fetch(onOwnServer(url))
    .then((response) => (response.ok ? response.arrayBuffer() : null))
    .catch(() => null);
  if (!bytes) throw new Unreachable();
  return new Uint8Array(bytes);
}

/** Null for a page that is locked or damaged. The original is worth keeping without it. */
const fetchOpenPage = (id: string, page: number): Promise<Page | null> =>
  api(drawPage, { params: { id }, body: { page } }).catch((error) =>
    refusedFor(error, 'password') || refusedFor(error, 'unreadable') ? null : Promise.reject(error),
  );

/** Documents' files and pages: from this device where the owner keeps them there, and else from the server. */
export function papersOn(store: Store, ownerId: string) {
  const nameOf = (id: string, part: string | number = '') => `${ownerId}.${id}.${part}`;
  const keptPart = (id: string, part: string | number) =>
    isKept(store.snapshot.get(), id) ? readSealed(nameOf(id, part)) : null;

  async function letGo(id: string): Promise<void> {
    await deviceFiles.removeAll(nameOf(id));
    await store.update(() => ({ settings: [[KEPT + id, undefined]] }));
  }

  async function storeParts({ id }: VaultDocument): Promise<void> {
    await writeSealed(nameOf(id, 'original'), await fetchOriginal(id));
    // A locked PDF's pages are not kept, since they would open without its password.
    for (let page = 1, last = 1; page <= last; page++) {
      const drawn = await fetchOpenPage(id, page);
      if (!drawn) break;
      await writeSealed(nameOf(id, page), new TextEncoder().encode(JSON.stringify(drawn)));
      last = Math.min(drawn.pages, limits.pagesKeptOnDevice);
    }
    await store.update(() => ({ settings: [[KEPT + id, true]] }));
  }

  return {
    original: async (id: string) => (await keptPart(id, 'original')) ?? fetchOriginal(id),

    async page(id: string, page: number, password?: string): Promise<Page> {
      const kept = await keptPart(id, page);
      return kept
        ? JSON.parse(new TextDecoder().decode(kept))
        : api(drawPage, { params: { id }, body: { page, password } });
    },

    keep: (document: VaultDocument) =>
      storeParts(document).catch(async (error) => {
        await letGo(document.id);
        throw error;
      }),

    letGo,

    async letGoOfDeleted(): Promise<void> {
      const { settings, current } = store.snapshot.get();
      const ids = [...settings.keys()]
        .filter((name) => name.startsWith(KEPT))
        .map((name) => name.slice(KEPT.length));
      for (const id of ids) if (current.get(`document/${id}`)?.deleted) await letGo(id);
    },

    letGoOfAll: () => deviceFiles.removeAll(ownerId),
  };
}
