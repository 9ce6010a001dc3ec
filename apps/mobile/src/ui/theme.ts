import { useColorScheme, useWindowDimensions } from 'react-native';
import { breakpoints, palettes, space } from './tokens';

export const useColors = () => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];

export function useLayout() {
  const { width } = useWindowDimensions();
  const hasRail = width >= breakpoints.rail;
  return { hasRail, hasTwoPanes: width >= breakpoints.twoPanes, gutter: hasRail ? space.xl : space.lg };
}
