import { zodResolver } from '@hookform/resolvers/zod';
import { signUp } from '@organizer/core/api/auth';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { api } from '../../data/session';
import { localCurrency } from '../../platform/locale';
import { emailInput, FormField } from '../../ui/form-field';
import { submitting } from '../shell/submit';
import { AuthScreen, PasswordField, signInMessageOf } from './auth-screen';
import { awaitedCode } from './awaited-code';

export function SignUpScreen() {
  const form = useForm({
    resolver: zodResolver(signUp.schema.body),
    defaultValues: { name: '', email: '', password: '', baseCurrency: localCurrency },
  });
  const submit = submitting(
    form,
    async (body) => {
      awaitedCode.set({ email: body.email, ...(await api(signUp, { body })) });
      router.push('/code');
    },
    signInMessageOf,
  );

  return (
    <AuthScreen
      title="Create an account"
      text="We will e-mail you a code to confirm your address."
      state={form.formState}
      submitLabel="Create account"
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        hint="As your trusted contacts know you."
        autoComplete="name"
      />
      <FormField control={form.control} name="email" label="E-mail" autoComplete="email" {...emailInput} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </AuthScreen>
  );
}
