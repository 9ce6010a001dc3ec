import { type ReactNode, useEffect } from 'react';
import { useVault } from '../../data/use-vault';
import { toasts } from '../../platform/toasts';
import { fontFamily } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { typeScale } from '../../ui/tokens';

/** Tells of what ends in the background, wherever the owner is by then. */
export function SyncToasts({ children }: { children: ReactNode }) {
  const { snapshot, isOffline } = useVault();
  const colors = useColors();

  useEffect(() => {
    let before = snapshot.get();
    let hasWaited = false;
    const stops = [
      isOffline.subscribe(() => {
        hasWaited ||= isOffline.get() && snapshot.get().pendingKeys.size > 0;
      }),
      snapshot.subscribe(() => {
        const now = snapshot.get();
        for (const [id, { failure }] of before.uploads) {
          if (!failure && now.uploads.get(id)?.failure) toasts.show('An upload failed. Documents shows why.');
          if (now.uploads.size === 0 && now.register.documents.get(id)?.file)
            toasts.show('Everything is uploaded.');
        }
        if (hasWaited && now.changes.size === 0) {
          hasWaited = false;
          toasts.show('The server has your edits now.');
        }
        before = now;
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [snapshot, isOffline]);

  return (
    <toasts.Toaster
      box={{ backgroundColor: colors.surface, borderColor: colors.line }}
      text={{ color: colors.text, fontSize: typeScale.label.fontSize, fontFamily }}
    >
      {children}
    </toasts.Toaster>
  );
}
