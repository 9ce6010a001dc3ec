import type { ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Screen, type ScreenProps } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { useLeaveQuestion } from './use-leave-question';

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
  // The router moves only after the next render, by which time a quick save has already finished.
  const question = useLeaveQuestion(isDirty && !isSubmitting && !isSubmitSuccessful);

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
      {question}
    </Screen>
  );
}
