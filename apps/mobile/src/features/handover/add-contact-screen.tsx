import { addContact } from '@organizer/core/api/contacts';
import { router } from 'expo-router';
import { useHandoverChange } from '../../data/server-data';
import { Text } from '../../ui/text';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { PersonFields, usePersonForm } from './person-fields';

export function AddContactScreen() {
  const { mutateAsync } = useHandoverChange(addContact);
  const form = usePersonForm();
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
      <PersonFields form={form} />
    </FormScreen>
  );
}
