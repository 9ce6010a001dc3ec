import { zodResolver } from '@hookform/resolvers/zod';
import { verifyCode } from '@organizer/core/api/auth';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { api, beginSession } from '../../data/session';
import { FormField } from '../../ui/form-field';
import { submitting } from '../shell/submit';
import { AuthScreen, codeInput, signInMessageOf } from './auth-screen';
import { awaitedCode } from './awaited-code';
import { SecondFactorField } from './second-factor-field';

export function CodeScreen() {
  const awaited = awaitedCode.get();
  const form = useForm({
    resolver: zodResolver(verifyCode.schema.body),
    defaultValues: { email: '', ...awaited, code: '', secondFactor: '' },
  });
  const submit = submitting(
    form,
    async (body) => beginSession(await api(verifyCode, { body })),
    signInMessageOf,
  );
  if (!awaited) return <Redirect href="/sign-in" />;

  return (
    <AuthScreen
      title="Check your e-mail"
      text={`Enter the 6-digit code for ${awaited.email}. If none arrives, go back and ask again.`}
      state={form.formState}
      submitLabel="Continue"
      onSubmit={submit}
    >
      <FormField control={form.control} name="code" {...codeInput} onSubmitEditing={submit} />
      <SecondFactorField control={form.control} onSubmit={submit} />
    </AuthScreen>
  );
}
