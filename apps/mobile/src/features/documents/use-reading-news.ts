import { SECOND } from '@organizer/core/dates/instant';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSnapshot, useVault } from '../../data/use-vault';

/** While the server is still reading a new file, syncs often, so that its thumbnail and text turn up by themselves. */
export function useReadingNews(): void {
  const { syncNow } = useVault();
  const isReading = [...useSnapshot().register.documents.values()].some(({ file }) => file && !file.reading);
  useFocusEffect(
    useCallback(() => {
      const timer = isReading ? setInterval(syncNow, 2 * SECOND) : undefined;
      return () => clearInterval(timer);
    }, [isReading, syncNow]),
  );
}
