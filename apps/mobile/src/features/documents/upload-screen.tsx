import { limits } from '@organizer/core/limits';
import { fileExtensions, fileSizeProblem } from '@organizer/core/register/file-types';
import { formatFileSize } from '@organizer/core/text/file-size';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useVault } from '../../data/use-vault';
import { deviceFiles } from '../../platform/device-files';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { Text } from '../../ui/text';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { DocumentFormFields, useDocumentForm } from './document-form';

const DENIED = 'That file could not be opened. This app may not be allowed to read your files.';

const titleFor = (fileName: string) =>
  fileName
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .slice(0, limits.titleLength);

export function UploadScreen() {
  const { edits } = useVault();
  const { assetId = null } = useLocalSearchParams<{ assetId?: string }>();
  const form = useDocumentForm({ title: '', folder: 'contracts', assetId });
  const [file, setFile] = useState<PickedFile>();
  const [problem, setProblem] = useState<string>();

  async function choose() {
    try {
      const picked = await deviceFiles.pick(Object.keys(fileExtensions));
      if (!picked) return;
      const sizeProblem = fileSizeProblem(picked.sizeBytes) ?? undefined;
      setProblem(sizeProblem);
      setFile(sizeProblem ? undefined : picked);
      if (!sizeProblem && !form.getValues('title'))
        form.setValue('title', titleFor(picked.name), { shouldDirty: true, shouldValidate: true });
    } catch {
      setProblem(DENIED);
    }
  }

  const submit = submitting(form, async (details) => {
    if (!file) return setProblem('Choose a file first.');
    await edits.addDocument(details, file);
    goBack('/documents');
  });

  return (
    <FormScreen
      title="Add a document"
      back="/documents"
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Button
        variant="outline"
        icon="upload"
        label={file ? 'Choose another file' : 'Choose a file'}
        onPress={choose}
      />
      <Text variant="secondary">
        {file
          ? `${file.name} · ${formatFileSize(file.sizeBytes)}`
          : `A PDF or an image of up to ${formatFileSize(limits.fileBytes)}.`}
      </Text>
      <ErrorNote message={problem} />
      {problem === DENIED && deviceFiles.openSettings && (
        <Button variant="soft" label="Open settings" onPress={deviceFiles.openSettings} />
      )}
      <DocumentFormFields form={form} />
    </FormScreen>
  );
}
