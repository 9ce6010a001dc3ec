import type { VaultDocument } from '@organizer/core/register/document';
import { useLocalSearchParams } from 'expo-router';
import { useSnapshot } from '../../data/use-vault';

export function useRoutedDocument(): VaultDocument | undefined {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return useSnapshot().register.documents.get(id);
}
