import type { Asset } from '@organizer/core/register/asset';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { messageOf } from '../../data/http';
import { useSnapshot, useVault } from '../../data/use-vault';
import { guardExits } from '../../platform/exits';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Dialog } from '../../ui/dialog';
import { Later } from '../../ui/later';
import { ErrorNote } from '../../ui/status';
import { LeaveDialog } from '../shell/leave-dialog';
import { submitting } from '../shell/submit';
import { DateField } from './date-field';
import { AmountField, useValueForm } from './value-form';

interface Props {
  asset: Asset;
  /** Of the value to correct, or a new one for a value to add. */
  pointId: string;
  onClose(): void;
}

function RemoveDialog({ asset, pointId, onClose, onCancel }: Props & { onCancel(): void }) {
  const { edits } = useVault();
  const removal = useMutation({
    mutationFn: () => edits.removePoint(asset.id, pointId),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title="Remove this value?"
      text="The rest of the history stays."
      confirmLabel="Remove"
      busy={removal.isPending}
      error={removal.error ? messageOf(removal.error) : undefined}
      onConfirm={removal.mutate}
      onCancel={onCancel}
    />
  );
}

/** Apart from the form, so that a save does not wait for anything to be drawn again. */
function SaveButton({ form, onPress }: { form: ReturnType<typeof useValueForm>; onPress(): void }) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <Later>
      <ErrorNote message={errors.root?.message} />
      <Button label="Save" busy={isSubmitting} onPress={onPress} />
    </Later>
  );
}

export function ValueSheet({ asset, pointId, onClose }: Props) {
  const { edits } = useVault();
  const [point] = useState(() => asset.history.find(({ id }) => id === pointId));
  const form = useValueForm(asset, point);
  const [question, ask] = useState<'leave' | 'remove'>();
  const submit = submitting(form, (valuation) =>
    edits.saveAsset({}, { ...valuation, id: pointId }, asset.id).then(onClose),
  );
  const { isDirty } = form.formState;
  useEffect(() => (isDirty ? guardExits(() => ask('leave')) : undefined), [isDirty]);
  const leave = isDirty ? () => ask('leave') : onClose;
  const stay = () => ask(undefined);

  if (question === 'leave') return <LeaveDialog onStay={stay} onLeave={onClose} />;
  if (question === 'remove')
    return <RemoveDialog asset={asset} pointId={pointId} onClose={onClose} onCancel={stay} />;
  return (
    <Dialog isSheet title={asset.name} onDismiss={leave}>
      <AmountField autoFocus asset={asset} form={form} isCorrection={Boolean(point)} onSubmit={submit} />
      <DateField control={form.control} name="date" label="Valuation date" />
      <SaveButton form={form} onPress={submit} />
      {point && asset.history.length > 1 && (
        <Button variant="danger" icon="remove" label="Remove this value" onPress={() => ask('remove')} />
      )}
      <Button variant="text" label="Cancel" onPress={leave} />
    </Dialog>
  );
}

export function UpdateValueButton({ asset, compact }: { asset: Asset; compact?: boolean }) {
  const [pointId, setPointId] = useState('');
  // So the sheet goes in the very render that shows the new value.
  const isSaved = useSnapshot()
    .register.assets.get(asset.id)
    ?.history.some(({ id }) => id === pointId);
  return (
    <>
      <Button compact={compact} label="Update value" onPress={() => setPointId(randomUUID())} />
      {pointId !== '' && !isSaved && (
        <ValueSheet asset={asset} pointId={pointId} onClose={() => setPointId('')} />
      )}
    </>
  );
}
