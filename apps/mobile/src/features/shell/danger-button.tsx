import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '../../data/http';
import { useObservable } from '../../data/observable';
import { identityQuestion } from '../../data/session';
import { Button } from '../../ui/button';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui/confirm-dialog';
import type { IconName } from '../../ui/icon';

interface Props extends Pick<ConfirmDialogProps, 'title' | 'text' | 'confirmLabel' | 'children'> {
  label: string;
  icon?: IconName;
  action(): Promise<unknown>;
}

/** Asks first, and keeps the question open with the reason if the action fails. */
export function DangerButton({ label, icon, action, ...dialog }: Props) {
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: action, onSuccess: () => setAsking(false) });
  // iOS shows one dialog at a time.
  const isCovered = useObservable(identityQuestion) !== null;
  return (
    <>
      <Button variant="danger" icon={icon} label={label} onPress={() => setAsking(true)} />
      {isAsking && !isCovered && (
        <ConfirmDialog
          {...dialog}
          busy={isPending}
          error={error ? messageOf(error) : undefined}
          onConfirm={mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
