import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { serverUrl, setServerAddress } from '../../data/server-address';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { submitting } from '../shell/submit';
import { AuthScreen } from './auth-screen';
import { serverAddressSchema } from './typed-address';

export function ServerScreen() {
  const form = useForm({
    resolver: zodResolver(z.object({ url: serverAddressSchema })),
    defaultValues: { url: serverUrl.get() },
  });
  const submit = submitting(form, ({ url }) => setServerAddress(url).then(() => goBack('/sign-in')));
  return (
    <AuthScreen
      title="Your server"
      text="Enter the address that you use for this app in a browser."
      state={form.formState}
      submitLabel="Use this server"
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="url"
        label="Server address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </AuthScreen>
  );
}
