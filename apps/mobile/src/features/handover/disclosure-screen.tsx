import { zodResolver } from '@hookform/resolvers/zod';
import { type ContactView, putDisclosure } from '@organizer/core/api/contacts';
import { type Disclosure, disclosureSchema } from '@organizer/core/handover/disclosure';
import { limits } from '@organizer/core/limits';
import { formatCount } from '@organizer/core/text/count';
import { router } from 'expo-router';

import { useForm } from 'react-hook-form';
import { Refused } from '../../data/http';
import { useHandoverChange } from '../../data/server-data';
import { toasts } from '../../platform/toasts';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { goBack } from '../../ui/screen';
import { SwitchRow } from '../../ui/toggles';
import { FormScreen } from '../shell/form-screen';
import { LinkRow } from '../shell/link-row';
import { submitting } from '../shell/submit';
import { Synced } from '../shell/synced';
import { standingOf } from './contact-list';
import { AssetChoices, DocumentChoices } from './item-choices';
import { RoutedContact } from './routed-contact';

const termsOf = ({ requestWaitDays, hasPassphrase }: ContactView) =>
  `${requestWaitDays ? 'May ask early' : 'Only after your silence'}, ${hasPassphrase ? 'with a' : 'no'} passphrase`;

function DisclosureForm({ contact }: { contact: ContactView }) {
  const { id, name, revision } = contact;
  const save = useHandoverChange(putDisclosure);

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
      // A toast, since the form starts again on the other device's choices.
      await save.mutateAsync({ params: { id }, body: { ...body, revision } }).catch((error) => {
        if (error instanceof Refused && error.status === 409) toasts.show(error.message);
        throw error;
      });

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
      <Rows>
        <Row
          leading={<Avatar name={name} />}
          title={contact.email}
          note={standingOf(contact)}
          onPress={() => router.push(`/contact/${id}/details`)}
        />
        <LinkRow icon="lock" to={`/contact/${id}/access`} title="How they get it" detail={termsOf(contact)} />
      </Rows>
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
    </FormScreen>
  );
}

// Starts again when the server's choices differ, so that a remembered answer never brings back what was withdrawn.
export const DisclosureScreen = () => (
  <RoutedContact>{(contact) => <DisclosureForm key={contact.revision} contact={contact} />}</RoutedContact>
);
