import { zodResolver } from '@hookform/resolvers/zod';
import {
  type ContactView,
  inviteAgain,
  listContacts,
  putDisclosure,
  removeContact,
} from '@organizer/core/api/contacts';
import { type Disclosure, disclosureSchema } from '@organizer/core/handover/disclosure';
import { limits } from '@organizer/core/limits';
import { formatCount } from '@organizer/core/text/count';
import { router, useLocalSearchParams } from 'expo-router';

import { useForm } from 'react-hook-form';
import { messageOf } from '../../data/http';
import { useHandoverChange, useServerData } from '../../data/server-data';
import { toasts } from '../../platform/toasts';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { SwitchRow } from '../../ui/toggles';
import { DangerButton } from '../shell/danger-button';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { submitting } from '../shell/submit';
import { Synced } from '../shell/synced';
import { confirmationOf } from './contact-list';
import { AssetChoices, DocumentChoices } from './item-choices';
import { Loading } from './loading';

function Address({ contact }: { contact: ContactView }) {
  const { mutate, isPending, error } = useHandoverChange(inviteAgain);
  const resend = () =>
    mutate(
      { params: { id: contact.id } },
      { onSuccess: () => toasts.show('The invitation was sent again.') },
    );
  return (
    <>
      <Rows>
        <Row
          title={contact.email}
          note={confirmationOf(contact)}
          trailing={
            !contact.verifiedAt && (
              <Button variant="text" label="Resend" busy={isPending} busyLabel="Sending…" onPress={resend} />
            )
          }
        />
      </Rows>
      {error && <ErrorNote message={messageOf(error)} />}
    </>
  );
}

function DisclosureForm({ contact }: { contact: ContactView }) {
  const { id, name } = contact;
  const [save, remove] = [useHandoverChange(putDisclosure), useHandoverChange(removeContact)];

  const form = useForm({
    resolver: zodResolver(disclosureSchema),
    defaultValues: contact.disclosure,
  });
  const disclosure = form.watch() as Disclosure;

  function change(changes: Partial<Disclosure>) {
    for (const [field, value] of Object.entries(changes))
      form.setValue(field as keyof Disclosure, value, { shouldDirty: true });
  }
  const saveThen = (next: () => void) =>
    submitting(form, async (body) => {
      await save.mutateAsync({ params: { id }, body });

      next();
    });
  const leave = () => goBack('/handover');
  const preview = () => router.push(`/contact/${id}/preview`);
  const { isDirty } = form.formState;
  const previewButton = (
    <Button
      variant="outline"
      icon="preview"
      label={isDirty ? 'Save and preview' : 'Preview what they will see'}
      onPress={isDirty ? saveThen(preview) : preview}
    />
  );

  return (
    <FormScreen
      title={`What ${name} receives`}
      back="/handover"
      state={form.formState}
      submitLabel="Save"
      onSubmit={saveThen(leave)}
      secondary={previewButton}
    >
      <Address contact={contact} />
      <Rows>
        <SwitchRow
          title="Include values"
          detail={disclosure.includeValues ? 'They will see the amounts' : 'Amounts stay private'}
          value={disclosure.includeValues}
          onChange={(includeValues) => change({ includeValues })}
        />
        <SwitchRow
          title="Include notes"
          detail={
            disclosure.includeNotes
              ? 'With locations, instructions and who to call'
              : 'Your notes stay private'
          }
          value={disclosure.includeNotes}
          onChange={(includeNotes) => change({ includeNotes })}
        />
      </Rows>
      <Synced>
        <AssetChoices disclosure={disclosure} onChange={change} />
        <DocumentChoices disclosure={disclosure} onChange={change} />
      </Synced>
      <FormField
        control={form.control}
        name="message"
        label="Your message"
        hint={`${formatCount(disclosure.message.length)} of ${formatCount(limits.textLength)}`}
        multiline
      />
      <DangerButton
        icon="remove"
        label="Remove this contact"
        title={`Remove ${name}?`}
        text="They will receive nothing, and any access that they have is closed."
        confirmLabel="Remove"
        action={() => remove.mutateAsync({ params: { id } }).then(leave)}
      />
    </FormScreen>
  );
}

export function DisclosureScreen() {
  const { id } = useLocalSearchParams();
  const query = useServerData(listContacts);
  const contact = query.data?.contacts.find((contact) => contact.id === id);
  // Starts again when the server's choices differ, so that a remembered answer never brings back what was withdrawn.
  if (contact) return <DisclosureForm key={JSON.stringify(contact.disclosure)} contact={contact} />;
  if (query.data && !query.isFetching) return <Missing />;
  return (
    <Screen title="Trusted contact" back="/handover">
      <Loading query={query} />
    </Screen>
  );
}
