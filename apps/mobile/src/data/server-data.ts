import { listContacts } from '@organizer/core/api/contacts';
import type { AnswerOf, Endpoint } from '@organizer/core/api/endpoint';
import { getPlan } from '@organizer/core/api/plan';
import { getRateHistory, getRates } from '@organizer/core/api/rates';
import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { DAY, SECOND } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { converterTo } from '@organizer/core/money/convert';
import { type RatesOn, ratesOver } from '@organizer/core/money/dated-rates';
import type { Asset } from '@organizer/core/register/asset';
import {
  QueryClient,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Input } from './http';
import { api } from './session';
import { useSnapshot, useVault } from './use-vault';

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
  staleTime = 0,
  ...[input]: Input<E> | []
): UseQueryResult<AnswerOf<E>> {
  const vault = useVault();

  const kept = () =>
    vault.snapshot.get().settings.get(endpoint.url) as { input?: unknown; answer: AnswerOf<E> } | undefined;
  return useQuery<AnswerOf<E>>({
    queryKey: [endpoint.url, ...(input ? [input] : [])],
    staleTime,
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

export function useRates() {
  const { baseCurrency } = useSnapshot().register.preferences;
  const { rates, timestamp } = useServerData(getRates, DAY).data ?? bundledRates;
  return useMemo(
    () => ({
      baseCurrency,
      rates,
      convert: converterTo(baseCurrency, rates),
      ratesDate: utcDateOf(timestamp * SECOND),
    }),
    [baseCurrency, rates, timestamp],
  );
}

/** Past rates, for just the currencies that these assets have ever been held in. */
export function useRatesOn(assets: readonly Asset[]): RatesOn {
  const { baseCurrency, rates, ratesDate } = useRates();
  const currencies = useMemo(() => {
    const held = new Set([baseCurrency]);
    for (const { history } of assets) for (const { currency } of history) held.add(currency);
    return [...held].sort().join();
  }, [assets, baseCurrency]);
  const days = useServerData(getRateHistory, DAY, { querystring: { currencies } }).data?.days;
  return useMemo(
    () => ratesOver([{ date: ratesDate, rates }, ...(days ?? [])], baseCurrency),
    [days, rates, ratesDate, baseCurrency],
  );
}
