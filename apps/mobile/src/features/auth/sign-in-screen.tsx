import { zodResolver } from '@hookform/resolvers/zod';
import { requestCode, requestReset, signIn } from '@organizer/core/api/auth';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { refusedFor } from '../../data/http';
import { useObservable } from '../../data/observable';
import { serverUrl } from '../../data/server-address';
import { api, beginSession, session } from '../../data/session';
import { connection } from '../../platform/connection';
import { Button } from '../../ui/button';
import { emailInput, FormField } from '../../ui/form-field';
import { Line } from '../../ui/stack';
import { Banner } from '../../ui/status';
import { Text } from '../../ui/text';
import { submitting } from '../shell/submit';
import { AuthScreen, PasswordField, signInMessageOf } from './auth-screen';
import { awaitedCode } from './awaited-code';
import { PasskeyButton } from './passkey-button';
import { SecondFactorField } from './second-factor-field';

type Body = typeof signIn.schema.body;

export function SignInScreen() {
  const { status } = useObservable(session);
  const server = useObservable(serverUrl);
  const form = useForm<z.input<Body>, unknown, z.output<Body>>({
    // Put off until the first check, as building the schemas would hold up the first screen.
    resolver: (...check) => zodResolver(signIn.schema.body)(...check),
    defaultValues: { email: '', password: '', secondFactor: '' },
  });
  const [isUnverified, setUnverified] = useState(false);
  const submit = submitting(
    form,
    async (body) => {
      try {
        await beginSession(await api(signIn, { body }));
      } catch (error) {
        setUnverified(refusedFor(error, 'unverified'));
        throw error;
      }
    },
    signInMessageOf,
  );

  function askForCode(next: '/code' | '/reset') {
    awaitedCode.set({ email: form.getValues('email').trim() });
    router.push(next);
  }

  async function mailCode(endpoint: typeof requestCode, next: '/code' | '/reset') {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;

    try {
      await api(endpoint, { body: { email: form.getValues('email') } });
      askForCode(next);
    } catch (error) {
      form.setError('root', { message: signInMessageOf(error) });
    }
  }

  const otherWays = (
    <>
      <Button
        variant="outline"
        label="E-mail me a code instead"
        onPress={() => mailCode(requestCode, '/code')}
      />
      <PasskeyButton onFailure={(message) => form.setError('root', { message })} />
      <Button variant="text" label="Forgot your password?" onPress={() => mailCode(requestReset, '/reset')} />
      <Line gap="xs" style={{ flexWrap: 'wrap', justifyContent: 'center' }}>
        <Text color="muted">New here?</Text>
        <Button variant="text" label="Create an account" onPress={() => router.push('/sign-up')} />
      </Line>
      {connection.canChangeServer && (
        <Button
          variant="text"
          label={`Server: ${server.replace('https://', '')}`}
          onPress={() => router.push('/server')}
        />
      )}
    </>
  );
  return (
    <AuthScreen
      isFirst
      title={'What you own,\nkept in one place.'}
      text="Your register, your papers and your handover are one sign-in away."
      state={form.formState}
      submitLabel="Sign in"
      onSubmit={submit}
      otherWays={otherWays}
    >
      {status === 'expired' && (
        <Banner
          icon="waiting"
          lead="Your sign-in has ended."
          text="Changes that were not sent yet are kept until you sign in again."
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...emailInput}
      />
      {isUnverified && <Button variant="soft" label="Enter the code" onPress={() => askForCode('/code')} />}
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <SecondFactorField control={form.control} onSubmit={submit} />
    </AuthScreen>
  );
}
