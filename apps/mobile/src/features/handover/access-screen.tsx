import { zodResolver } from '@hookform/resolvers/zod';
import { type ContactView, getLetterLink, putAccess } from '@organizer/core/api/contacts';
import { requestWaits } from '@organizer/core/handover/request';
import { useForm } from 'react-hook-form';
import { useHandoverChange } from '../../data/server-data';
import { api } from '../../data/session';
import { Rows } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Banner } from '../../ui/status';
import { SwitchRow } from '../../ui/toggles';
import { DownloadRow } from '../shell/download-row';
import { FormScreen } from '../shell/form-screen';
import { changedFields, submitting } from '../shell/submit';
import { RoutedContact } from './routed-contact';

function AccessForm({ contact: { id, name, requestWaitDays, hasPassphrase } }: { contact: ContactView }) {
  const { mutateAsync } = useHandoverChange(putAccess);
  // A passphrase is never sent back, so undefined stands for the one that is already set.
  const saved = { requestWaitDays, passphrase: hasPassphrase ? undefined : null };
  const form = useForm({ resolver: zodResolver(putAccess.schema.body), defaultValues: saved });
  const [waitDays, passphrase] = form.watch(['requestWaitDays', 'passphrase']);
  const change = { shouldDirty: true };
  const submit = submitting(form, (values) =>
    mutateAsync({ params: { id }, body: changedFields<typeof values>(saved, values) }).then(() =>
      goBack(`/contact/${id}`),
    ),
  );

  return (
    <FormScreen
      title={`How ${name} gets it`}
      back={`/contact/${id}`}
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Rows>
        <SwitchRow
          title="They may ask early"
          detail={
            waitDays
              ? `We tell you at once. They receive it if you stay silent for ${waitDays} days.`
              : 'For an executor, who cannot wait for months'
          }
          value={Boolean(waitDays)}
          onChange={(isOn) => form.setValue('requestWaitDays', isOn ? 30 : null, change)}
        />
      </Rows>
      {waitDays && (
        <Segmented
          label="Your time to refuse"
          options={requestWaits}
          nameOf={(days) => `${days} days`}
          value={waitDays}
          onChange={(days) => form.setValue('requestWaitDays', days, change)}
        />
      )}
      <Rows>
        <SwitchRow
          title="They need a passphrase"
          detail="So that their mailbox alone is not enough"
          value={passphrase !== null}
          onChange={(isOn) => form.setValue('passphrase', isOn ? '' : null, change)}
        />
      </Rows>
      {passphrase !== null && (
        <>
          <FormField
            control={form.control}
            name="passphrase"
            label={hasPassphrase ? 'New passphrase' : 'Passphrase'}
            hint="Give it to them in person. Capitals, spaces and punctuation do not matter."
            autoComplete="off"
            autoCorrect={false}
          />
          <Banner
            icon="warning"
            tone="warn"
            lead="A forgotten passphrase cannot be recovered."
            text={`If ${name} loses it and you are gone, nobody can open their package.`}
          />
        </>
      )}
      {!form.formState.isDirty && (
        <Rows>
          <DownloadRow
            icon="print"
            title={`A letter for ${name}`}
            detail="One page on what to expect and where to ask"
            fileName={`Letter for ${name}.pdf`}
            getLink={() => api(getLetterLink, { params: { id } })}
          />
        </Rows>
      )}
    </FormScreen>
  );
}

export const AccessScreen = () => (
  <RoutedContact>
    {(contact) => (
      <AccessForm key={`${contact.requestWaitDays} ${contact.hasPassphrase}`} contact={contact} />
    )}
  </RoutedContact>
);
