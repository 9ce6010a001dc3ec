import { zodResolver } from '@hookform/resolvers/zod';
import { confirmIdentity, getAccount } from '@organizer/core/api/account';
import { requestCode } from '@organizer/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { messageOf } from '../../data/http';
import { useObservable } from '../../data/observable';
import { api, identityQuestion } from '../../data/session';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { FormField } from '../../ui/form-field';
import { codeInput, PasswordField } from '../auth/auth-screen';
import { SecondFactorField } from '../auth/second-factor-field';
import { LocalMailNotice } from '../shell/local-mail-notice';
import { submitting } from '../shell/submit';

function Question({ answer }: { answer(isConfirmed: boolean): void }) {
  const form = useForm({
    resolver: zodResolver(confirmIdentity.schema.body),
    defaultValues: { password: '', code: undefined, secondFactor: '' },
  });
  const submit = submitting(form, (body) => api(confirmIdentity, { body }).then(() => answer(true)));
  const mailCode = useMutation({
    mutationFn: async () => api(requestCode, { body: { email: (await api(getAccount)).email } }),
    // Left undefined, an empty code would pass as a wrong password, whose field is gone.
    onSuccess: () => form.setValue('code', ''),
  });
  const { errors, isSubmitting } = form.formState;
  return (
    <ConfirmDialog
      isHarmless
      title="Is it you?"
      text={
        mailCode.isSuccess
          ? 'Enter the code that we have e-mailed you.'
          : 'This step needs your password again.'
      }
      confirmLabel="Continue"
      busy={isSubmitting}
      error={errors.root?.message ?? (mailCode.error ? messageOf(mailCode.error) : undefined)}
      onConfirm={submit}
      onCancel={() => answer(false)}
    >
      {mailCode.isSuccess ? (
        <>
          <FormField control={form.control} name="code" {...codeInput} onSubmitEditing={submit} />
          <LocalMailNotice />
        </>
      ) : (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            autoFocus
            onSubmitEditing={submit}
          />
          <Button variant="text" label="E-mail me a code instead" onPress={mailCode.mutate} />
        </>
      )}
      <SecondFactorField control={form.control} onSubmit={submit} />
    </ConfirmDialog>
  );
}

/** Opens when the server wants a recent sign-in. The request that was refused then goes on. */
export function IdentityDialog() {
  const answer = useObservable(identityQuestion);
  return answer && <Question answer={answer} />;
}
