import { type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { useVault } from '../../data/use-vault';
import { applyScheme } from '../../platform/color-scheme';
import type { Scheme } from '../../platform/types';
import { Colors, useColors } from '../../ui/theme';
import { palettes } from '../../ui/tokens';

export function useChosenScheme() {
  const { remember, snapshot } = useVault();
  const stored = useSyncExternalStore(snapshot.subscribe, () => snapshot.get().settings.get('scheme'));
  const scheme = stored === 'light' || stored === 'dark' ? stored : 'automatic';
  return [scheme, (next: Scheme | 'automatic') => remember('scheme', next)] as const;
}

/** Puts the owner's choice of light or dark in place of the device's. */
export function ChosenScheme({ children }: { children: ReactNode }) {
  const [[scheme], deviceColors] = [useChosenScheme(), useColors()];
  useLayoutEffect(() => {
    if (scheme === 'automatic') return;
    applyScheme(scheme);
    return () => applyScheme();
  }, [scheme]);
  return <Colors value={scheme === 'automatic' ? deviceColors : palettes[scheme]}>{children}</Colors>;
}
