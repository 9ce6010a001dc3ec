import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster, toast } from 'sonner-native';
import type { Toasts } from './types';

export const toasts: Toasts = {
  Toaster: () => (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} pointerEvents="box-none">
      <Toaster />
    </GestureHandlerRootView>
  ),
  show: (message) => void toast(message),
};
