import type { Asset } from '@organizer/core/register/asset';
import { useLocalSearchParams } from 'expo-router';
import { useSnapshot } from '../../data/use-vault';

export function useRoutedAsset(): Asset | undefined {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return useSnapshot().register.assets.get(id);
}
