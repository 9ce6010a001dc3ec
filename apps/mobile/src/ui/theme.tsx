import { createContext, type ReactNode, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { breakpoints, type Color, palettes, space } from './tokens';

// Read once and handed down: otherwise every text and row would add a listener of its own.
export const Colors = createContext<Record<Color, string>>(palettes.light);
const Window = createContext({ width: 0, fontScale: 1 });

export const Theme = ({ children }: { children: ReactNode }) => (
  <Colors value={palettes[useColorScheme() === 'dark' ? 'dark' : 'light']}>
    <Window value={useWindowDimensions()}>{children}</Window>
  </Colors>
);

export const useColors = () => use(Colors);

export function useLayout() {
  const { width, fontScale } = use(Window);
  const hasRail = width >= breakpoints.rail;
  return {
    width,
    fontScale,
    hasRail,
    hasTwoPanes: width >= breakpoints.twoPanes,
    gutter: hasRail ? space.xl : space.lg,
  };
}
