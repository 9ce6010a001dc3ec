import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@organizer/core/api/account';
import { useForm } from 'react-hook-form';
import { toasts } from '../../platform/toasts';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PasswordField } from '../auth/auth-screen';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { useSecurityChange } from './use-security';

export function PasswordScreen() {
  const { mutateAsync } = useSecurityChange(changePassword);
  const form = useForm({
    resolver: zodResolver(changePassword.schema.body),
    defaultValues: { password: '' },
  });
  const submit = submitting(form, async (body) => {
    await mutateAsync({ body });
    toasts.show('Your password is changed.');
    goBack('/security');
  });
  return (
    <FormScreen
      title="Change password"
      back="/security"
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Text color="muted">Your other devices will be signed out, and your passkeys removed.</Text>
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
