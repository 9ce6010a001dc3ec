import { type Choices, type Outcome, Unreadable } from '@organizer/core/import/outcome';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSnapshot, useToday } from '../../data/use-vault';
import type { PickedFile } from '../../platform/types';

const reader = () => import('@organizer/core/import/read');
const FRAME = 16;

/** Reads a file again whenever the owner corrects something. Nothing is stored. */
export function useImport(file: PickedFile) {
  const [today, { baseCurrency }] = [useToday(), useSnapshot().register.preferences];
  const [choices, setChoices] = useState<Choices>({ currency: baseCurrency, today });
  const [fraction, setFraction] = useState(0);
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
    async queryFn() {
      const { checkImportSize, openImport } = await reader();
      checkImportSize(file.sizeBytes);
      return openImport(await file.bytes(), today);
    },
  });
  const reading = useQuery<Outcome>({
    ...local,
    queryKey: ['import', id, choices],
    enabled: opened.isSuccess,
    placeholderData: (previous) => previous,
    async queryFn({ signal }) {
      let drawnAt = 0;
      return (await reader()).readImport(
        opened.data ?? { sheets: [], problems: [] },
        choices,
        async (done) => {
          if (signal.aborted) throw new Error('The choices have changed');
          if (Date.now() - drawnAt < 3 * FRAME) return;
          setFraction(done);
          await new Promise((drawn) => setTimeout(() => drawn(null), 0));
          drawnAt = Date.now();
        },
      );
    },
  });

  const error = opened.error ?? reading.error;
  return {
    choices,
    choose: (choice: Partial<Choices>) => setChoices({ ...choices, ...choice }),
    outcome: reading.data,
    fraction: opened.isPending || reading.isFetching ? fraction : null,
    failure: error && (error instanceof Unreadable ? error.message : 'This file could not be read.'),
  };
}
