import { useDeferredValue } from 'react';
import { Toaster, toast } from 'sonner';
import type { Toasts } from './types';

export const toasts: Toasts = {
  // Clear of the tabs and footers, and never in the way of a tap.
  Toaster: ({ children, box, text }) => (
    <>
      {children}
      {useDeferredValue(true, false) && (
        <Toaster
          position="bottom-center"
          offset={140}
          mobileOffset={{ bottom: 140 }}
          toastOptions={{ style: { ...box, ...text, pointerEvents: 'none' } }}
        />
      )}
    </>
  ),
  show: (message) => void toast(message),
};
