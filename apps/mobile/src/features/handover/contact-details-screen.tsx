import { type ContactView, editContact, inviteAgain, removeContact } from '@organizer/core/api/contacts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { messageOf } from '../../data/http';
import { useHandoverChange } from '../../data/server-data';
import { toasts } from '../../platform/toasts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { goBack } from '../../ui/screen';
import { ErrorNote, Note } from '../../ui/status';
import { Text } from '../../ui/text';
import { DangerButton } from '../shell/danger-button';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { standingOf } from './contact-list';
import { PersonFields, usePersonForm } from './person-fields';
import { RoutedContact } from './routed-contact';

function Standing({ contact }: { contact: ContactView }) {
  const { mutate, isPending, error } = useHandoverChange(inviteAgain);
  const resend = () =>
    mutate(
      { params: { id: contact.id } },
      { onSuccess: () => toasts.show('The invitation was sent again.') },
    );
  return (
    <Card>
      <Note {...standingOf(contact)} />
      <Text variant="secondary">
        {contact.verifiedAt
          ? 'They are part of your handover. Once a year we ask whether this address still works.'
          : 'They receive nothing until they confirm.'}
      </Text>
      {(!contact.verifiedAt || contact.doubt) && (
        <Button
          variant="soft"
          label="Send the invitation again"
          busy={isPending}
          busyLabel="Sending…"
          onPress={resend}
        />
      )}
      {error && <ErrorNote message={messageOf(error)} />}
    </Card>
  );
}

function DetailsForm({ contact }: { contact: ContactView }) {
  const { id, name } = contact;
  const [save, remove] = [useHandoverChange(editContact), useHandoverChange(removeContact)];
  const form = usePersonForm(contact);
  const submit = submitting(form, (body) =>
    save.mutateAsync({ params: { id }, body }).then(() => goBack(`/contact/${id}`)),
  );
  return (
    <FormScreen
      title={name}
      back={`/contact/${id}`}
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Standing contact={contact} />
      <PersonFields
        form={form}
        addressHint="A new address must be confirmed again, and closes any access that they have."
      />
      <DangerButton
        icon="remove"
        label="Remove this contact"
        title={`Remove ${name}?`}
        text="They will receive nothing, and any access that they have is closed."
        confirmLabel="Remove"
        action={() => remove.mutateAsync({ params: { id } }).then(() => toasts.show(`${name} is removed.`))}
      />
    </FormScreen>
  );
}

/** Leaves only once the contact's forms are gone, as one with unsaved changes would block the way. */
function BackToPlan() {
  useEffect(() => router.dismissTo('/handover'), []);
  return null;
}

export const ContactDetailsScreen = () => (
  <RoutedContact whenGone={<BackToPlan />}>{(contact) => <DetailsForm contact={contact} />}</RoutedContact>
);
