import { getDocumentLink } from '@organizer/core/api/documents';
import type { VaultDocument } from '@organizer/core/register/document';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { messageOf } from '../../data/http';
import { api } from '../../data/session';
import { useSnapshot, useVault } from '../../data/use-vault';
import { deviceFiles } from '../../platform/device-files';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { goBack } from '../../ui/screen';
import { ErrorNote, Note } from '../../ui/status';
import { Text } from '../../ui/text';
import { DangerButton } from '../shell/danger-button';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { changedFields, submitting } from '../shell/submit';
import { DocumentFormFields, useDocumentForm } from './document-form';
import { detailOf, uploadStatusOf } from './document-row';

function DocumentDetail({ document }: { document: VaultDocument }) {
  const { id } = document;
  const { edits } = useVault();
  const upload = useSnapshot().uploads.get(id);
  const [opened] = useState(document);
  const form = useDocumentForm(opened);
  const download = useMutation({
    mutationFn: async () => deviceFiles.download((await api(getDocumentLink, { params: { id } })).url),
  });
  const leave = () => goBack('/documents');
  const submit = submitting(form, (details) =>
    edits.editDocument(id, changedFields(opened, details)).then(leave),
  );

  return (
    <FormScreen
      title={document.title}
      back="/documents"
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Card>
        <Text variant="row">{detailOf(document)}</Text>
        <Note {...uploadStatusOf(document, upload)} />
        {document.file && (
          <Button
            variant="soft"
            icon="download"
            label="Download"
            busy={download.isPending}
            busyLabel="One moment…"
            onPress={download.mutate}
          />
        )}
        {upload?.failure && <Button variant="soft" label="Retry" onPress={() => edits.retryUpload(id)} />}
        {download.error && <ErrorNote message={messageOf(download.error)} />}
      </Card>
      <DocumentFormFields form={form} />
      <DangerButton
        icon="remove"
        label="Delete this document"
        title={`Delete ${document.title}?`}
        text="The file is removed for good, also from your handover."
        confirmLabel="Delete"
        action={() => edits.remove('document', id).then(leave)}
      />
    </FormScreen>
  );
}

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useSnapshot().register.documents.get(id);
  return document ? <DocumentDetail document={document} /> : <Missing />;
}
