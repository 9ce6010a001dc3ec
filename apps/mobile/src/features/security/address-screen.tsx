import { zodResolver } from '@hookform/resolvers/zod';
import { confirmNewAddress, getAccount, requestNewAddress } from '@organizer/core/api/account';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data/session';
import { toasts } from '../../platform/toasts';
import { emailInput, FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { codeInput } from '../auth/auth-screen';
import { FormScreen } from '../shell/form-screen';
import { LocalMailNotice } from '../shell/local-mail-notice';
import { submitting } from '../shell/submit';

function CodeStep({ email }: { email: string }) {
  const queries = useQueryClient();
  const form = useForm({
    resolver: zodResolver(confirmNewAddress.schema.body.pick({ code: true })),
    defaultValues: { code: '' },
  });
  const submit = submitting(form, async ({ code }) => {
    await api(confirmNewAddress, { body: { email, code } });
    await queries.invalidateQueries({ queryKey: [getAccount.url] });
    toasts.show('Your address is changed.');
    goBack('/security');
  });
  return (
    <FormScreen
      title="Check your new mailbox"
      back="/security"
      state={form.formState}
      submitLabel="Use this address"
      onSubmit={submit}
    >
      <Text color="muted">{`Enter the code for ${email}. None is sent to an address that already has an account.`}</Text>
      <FormField control={form.control} name="code" {...codeInput} onSubmitEditing={submit} />
      <LocalMailNotice />
    </FormScreen>
  );
}

export function AddressScreen() {
  const [sentTo, setSentTo] = useState('');
  const form = useForm({
    resolver: zodResolver(requestNewAddress.schema.body),
    defaultValues: { email: '' },
  });
  const submit = submitting(form, (body) =>
    api(requestNewAddress, { body }).then(() => setSentTo(body.email)),
  );
  if (sentTo) return <CodeStep email={sentTo} />;
  return (
    <FormScreen
      title="Change e-mail address"
      back="/security"
      state={form.formState}
      submitLabel="Send a code"
      onSubmit={submit}
    >
      <Text color="muted">
        You will sign in with the new address, and your warnings will go there. We will tell the old one.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="New address"
        onSubmitEditing={submit}
        {...emailInput}
      />
    </FormScreen>
  );
}
