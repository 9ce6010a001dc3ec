import { Toaster, toast } from 'sonner';
import type { Toasts } from './types';

export const toasts: Toasts = {
  // Clear of the tabs and footers, and never in the way of a tap.
  Toaster: ({ children }) => (
    <>
      {children}
      <Toaster
        theme="system"
        position="bottom-center"
        offset={140}
        mobileOffset={{ bottom: 140 }}
        toastOptions={{ style: { pointerEvents: 'none' } }}
      />
    </>
  ),
  show: (message) => void toast(message),
};
