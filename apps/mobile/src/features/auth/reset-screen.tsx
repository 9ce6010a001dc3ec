import { zodResolver } from '@hookform/resolvers/zod';
import { confirmReset } from '@organizer/core/api/auth';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { api, beginSession } from '../../data/session';
import { FormField } from '../../ui/form-field';
import { submitting } from '../shell/submit';
import { AuthScreen, codeInput, PasswordField, signInMessageOf } from './auth-screen';
import { awaitedCode } from './awaited-code';
import { SecondFactorField } from './second-factor-field';

export function ResetScreen() {
  const email = awaitedCode.get()?.email ?? '';
  const form = useForm({
    resolver: zodResolver(confirmReset.schema.body),
    defaultValues: { email, code: '', password: '', secondFactor: '' },
  });
  const submit = submitting(
    form,
    async (body) => beginSession(await api(confirmReset, { body })),
    signInMessageOf,
  );
  if (!email) return <Redirect href="/sign-in" />;

  return (
    <AuthScreen
      title="Choose a new password"
      text={`If ${email} has an account, we have sent it a code. Your other devices will be signed out, and your passkeys removed.`}
      state={form.formState}
      submitLabel="Save and sign in"
      onSubmit={submit}
    >
      <FormField control={form.control} name="code" {...codeInput} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <SecondFactorField control={form.control} onSubmit={submit} />
    </AuthScreen>
  );
}
