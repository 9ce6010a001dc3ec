import type { ReactNode } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { ErrorNote } from './status';
import { Text } from './text';

export interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys nothing, so it is the main button. */
  isHarmless?: boolean;
  busy?: boolean;
  error?: string;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  isHarmless,
  busy,
  error,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="muted">{text}</Text>
      {children}
      <ErrorNote message={error} />
      <Button variant="soft" label={cancelLabel} onPress={onCancel} />
      <Button
        variant={isHarmless ? 'filled' : 'danger'}
        label={confirmLabel}
        busy={busy}
        busyLabel="One moment…"
        onPress={onConfirm}
      />
    </Dialog>
  );
}
