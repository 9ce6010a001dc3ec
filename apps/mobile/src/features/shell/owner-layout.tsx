import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { ownerScreen } from './owner-screen';

const OpenVault = ownerScreen('OpenVault');
const [StackLayer, StackPage] = [ownerScreen('StackLayer'), ownerScreen('StackPage')];

// Behind any other kind a browser gives a screen no size, and a list whose rows measure nothing draws them all.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** The stack stands before the store is open, or the router would meanwhile put another screen's address in the bar. */
export const OwnerLayout = () => (
  <Stack
    layout={({ children }) => <OpenVault>{children}</OpenVault>}
    screenLayout={({ route, children }) =>
      route.name === '(tabs)' ? <StackLayer>{children}</StackLayer> : <StackPage>{children}</StackPage>
    }
    screenOptions={{ headerShown: false, presentation }}
  />
);
