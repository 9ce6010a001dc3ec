import { type Choices, type OnProgress, type Outcome, Unreadable } from '@organizer/core/import/outcome';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Observable, observable } from '../../data/observable';
import { useSnapshot, useToday } from '../../data/use-vault';
import type { PickedFile } from '../../platform/types';

export const loadReader = () => import('@organizer/core/import/read');

/** Milliseconds of work, after which the screen gets its turn. */
const TURN = 50;
/** Of the progress bar. */
const OPENING = 0.2;

function shownOn(progress: Observable<number>, from: number, to: number, signal: AbortSignal): OnProgress {
  let drawnAt = Date.now();
  return async (done) => {
    if (signal.aborted) throw new Error('The reading is no longer wanted');
    if (Date.now() - drawnAt < TURN) return;
    progress.set(from + done * (to - from));
    await new Promise((drawn) => setTimeout(() => drawn(null), 0));
    drawnAt = Date.now();
  };
}

/** Reads a file again whenever the owner corrects something. Nothing is stored. */
export function useImport(file: PickedFile) {
  const [today, { baseCurrency }] = [useToday(), useSnapshot().register.preferences];
  const [choices, setChoices] = useState<Choices>({ currency: baseCurrency, today });
  // Not a state, so that each step draws only the bar.
  const [progress] = useState(() => observable(0));
  const [id] = useState(randomUUID);
  const local = {
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
  } as const;

  const opened = useQuery({
    ...local,
    queryKey: ['import', id],
    async queryFn({ signal }) {
      const { checkImportSize, openImport } = await loadReader();
      checkImportSize(file.sizeBytes);
      return openImport(await file.bytes(), today, shownOn(progress, 0, OPENING, signal));
    },
  });
  const reading = useQuery<Outcome>({
    ...local,
    queryKey: ['import', id, choices],
    enabled: opened.isSuccess,
    placeholderData: (previous) => previous,
    queryFn: async ({ signal }) =>
      (await loadReader()).readImport(
        opened.data ?? { sheets: [], problems: [] },
        choices,
        shownOn(progress, OPENING, 1, signal),
      ),
  });

  const error = opened.error ?? reading.error;
  return {
    choices,
    choose: (choice: Partial<Choices>) => setChoices({ ...choices, ...choice }),
    outcome: reading.data,
    progress: opened.isPending || reading.isFetching ? progress : null,
    failure: error && (error instanceof Unreadable ? error.message : 'This file could not be read.'),
  };
}
