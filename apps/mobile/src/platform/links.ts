import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { Links } from './types';

const pathOf = (url: string) => url.replace(/^[^:]*:\/*/, '/');

export const links: Links = {
  first: () => pathOf(getLinkingURL() ?? '/'),
  onNext(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(pathOf(url)));
    return () => subscription.remove();
  },
};
