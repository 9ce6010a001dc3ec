import { zodResolver } from '@hookform/resolvers/zod';
import { addContact } from '@organizer/core/api/contacts';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useHandoverChange } from '../../data/server-data';
import { emailInput, FormField } from '../../ui/form-field';
import { Text } from '../../ui/text';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';

export function AddContactScreen() {
  const { mutateAsync } = useHandoverChange(addContact);
  const form = useForm({
    resolver: zodResolver(addContact.schema.body),
    defaultValues: { name: '', email: '', relationship: '' },
  });
  const submit = submitting(form, async (body) =>
    router.replace(`/contact/${(await mutateAsync({ body })).id}`),
  );

  return (
    <FormScreen
      title="Add a trusted contact"
      back="/handover"
      state={form.formState}
      submitLabel="Send invitation"
      onSubmit={submit}
    >
      <Text color="muted">
        We will ask them to confirm their address. The invitation gives your name and e-mail, and nothing that
        you own.
      </Text>
      <FormField control={form.control} name="name" label="Name" autoComplete="off" />
      <FormField control={form.control} name="email" label="E-mail" autoComplete="off" {...emailInput} />
      <FormField control={form.control} name="relationship" label="Relationship (optional)" />
    </FormScreen>
  );
}
