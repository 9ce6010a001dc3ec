import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Screen, type ScreenProps } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { LeaveDialog } from './leave-dialog';

interface Props<Values extends FieldValues> extends ScreenProps {
  state: FormState<Values>;
  submitLabel: string;
  onSubmit(): void;
  secondary?: ReactNode;
}

/** A form with its button always in reach, which asks before anything typed is thrown away. */
export function FormScreen<Values extends FieldValues>({
  state,
  submitLabel,
  onSubmit,
  secondary,
  children,
  ...screen
}: Props<Values>) {
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = state;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // The router moves only after the next render, by which time a quick save has already finished.
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => setLeaving(data.action));

  const footer = (
    <>
      <ErrorNote message={errors.root?.message} />
      <Button label={submitLabel} busy={isSubmitting} onPress={onSubmit} />
      {secondary}
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      {children}
      {leaving && (
        <LeaveDialog onStay={() => setLeaving(undefined)} onLeave={() => navigation.dispatch(leaving)} />
      )}
    </Screen>
  );
}
