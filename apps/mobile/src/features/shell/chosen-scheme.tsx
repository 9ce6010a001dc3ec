import { type ReactNode, useLayoutEffect } from 'react';
import { useDeviceSetting } from '../../data/device-settings';
import { applyScheme } from '../../platform/color-scheme';
import { Colors, useColors } from '../../ui/theme';
import { palettes } from '../../ui/tokens';

/** Puts the owner's choice of light or dark in place of the device's. */
export function ChosenScheme({ children }: { children: ReactNode }) {
  const [[scheme], deviceColors] = [useDeviceSetting('scheme'), useColors()];
  useLayoutEffect(() => {
    if (scheme === 'automatic') return;
    applyScheme(scheme);
    return () => applyScheme();
  }, [scheme]);
  return <Colors value={scheme === 'automatic' ? deviceColors : palettes[scheme]}>{children}</Colors>;
}
