import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster, toast } from 'sonner-native';
import type { Toasts } from './types';

export const toasts: Toasts = {
  // Around the screens, never over them: on Android this view ignores `pointerEvents`, and would take every touch.
  Toaster: ({ children, box, text }) => (
    <GestureHandlerRootView>
      {children}
      <Toaster toastOptions={{ style: box, titleStyle: text }} />
    </GestureHandlerRootView>
  ),
  show: (message) => void toast(message),
};
