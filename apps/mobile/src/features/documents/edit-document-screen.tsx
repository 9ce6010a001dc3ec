import { zodResolver } from '@hookform/resolvers/zod';
import { documentFieldsSchema, type VaultDocument } from '@organizer/core/register/document';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday, useVault } from '../../data/use-vault';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { optionalDateSchema, typedDate } from '../assets/asset-form';
import { DateField } from '../assets/date-field';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { changedFields, submitting } from '../shell/submit';
import { FilingFields } from './filing-fields';
import { useRoutedDocument } from './routed-document';

function EditForm({ document }: { document: VaultDocument }) {
  const { edits } = useVault();
  const [opened] = useState(document);
  const { id, title, folder, assetId, expiresOn } = opened;
  const form = useForm({
    resolver: zodResolver(
      documentFieldsSchema.omit({ addedOn: true }).extend({ expiresOn: optionalDateSchema(useToday()) }),
    ),
    defaultValues: { title, folder, assetId, expiresOn: typedDate(expiresOn) },
  });
  const submit = submitting(form, (details) =>
    edits.editDocument(id, changedFields(opened, details)).then(() => goBack(`/document/${id}`)),
  );
  return (
    <FormScreen
      title={`Edit ${title}`}
      back={`/document/${id}`}
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <FormField control={form.control} name="title" label="Title" />
      <FilingFields {...form.watch()} onChange={(filing) => form.setValues(filing, { shouldDirty: true })} />
      <DateField control={form.control} name="expiresOn" label="Expires on (optional)" />
    </FormScreen>
  );
}

export function EditDocumentScreen() {
  const document = useRoutedDocument();
  return document ? <EditForm document={document} /> : <Missing />;
}
