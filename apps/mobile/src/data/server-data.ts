import { listContacts } from '@organizer/core/api/contacts';
import type { AnswerOf, Endpoint } from '@organizer/core/api/endpoint';
import { getPlan } from '@organizer/core/api/plan';
import {
  notifyManager,
  QueryClient,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Input } from './http';
import { api } from './session';
import { useVault } from './use-vault';

// Answers that arrive together are drawn together. React takes 50 thumbnails, drawn one by one, for an endless loop.
const news: (() => void)[] = [];
notifyManager.setScheduler((notify) => {
  if (news.push(notify) > 1) return;
  setTimeout(() => {
    for (const tell of news.splice(0)) tell();
  });
});

// A change to the handover fails at once when offline: waiting in a queue, it would look safe when it is not.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: 1, gcTime: Infinity, networkMode: 'offlineFirst' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** What only the server knows. Its last answer is kept on the device, and shown until a fresh one arrives. */
export function useServerData<E extends Endpoint>(
  endpoint: E,
  askAgainAfter: number | 'never' = 0,
  ...[input]: Input<E> | []
): UseQueryResult<AnswerOf<E>> {
  const vault = useVault();

  const kept = () =>
    vault.snapshot.get().settings.get(endpoint.url) as { input?: unknown; answer: AnswerOf<E> } | undefined;
  return useQuery<AnswerOf<E>>({
    queryKey: [endpoint.url, ...(input ? [input] : [])],
    enabled: askAgainAfter !== 'never',
    staleTime: Number(askAgainAfter) || 0,
    initialData: () => (JSON.stringify(kept()?.input) === JSON.stringify(input) ? kept()?.answer : undefined),
    initialDataUpdatedAt: 0,
    async queryFn(): Promise<AnswerOf<E>> {
      const answer = await api(endpoint, ...([input] as Input<E>));
      if (JSON.stringify(kept()) !== JSON.stringify({ input, answer }))
        await vault.remember(endpoint.url, { input, answer });
      return answer;
    },
  });
}

export function useRefreshHandover(): () => Promise<unknown> {
  const queries = useQueryClient();
  return useMemo(
    () => () =>
      Promise.all([getPlan, listContacts].map(({ url }) => queries.invalidateQueries({ queryKey: [url] }))),
    [queries],
  );
}

/** A change to the plan or a contact. It counts as done only once the screens show the server's new state. */
export function useHandoverChange<E extends Endpoint>(endpoint: E) {
  const refresh = useRefreshHandover();
  return useMutation({
    mutationFn: (input: Input<E>[0]) => api(endpoint, ...([input] as Input<E>)),
    onSuccess: refresh,
    // A refusal often means that another device changed something.
    onError: () => void refresh(),
  });
}
