import { zodResolver } from '@hookform/resolvers/zod';
import { limits } from '@organizer/core/limits';
import { documentFieldsSchema } from '@organizer/core/register/document';
import { fileExtensions, titleFor } from '@organizer/core/register/file-types';
import { countOf } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { filePickers } from '../../platform/file-pickers';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Line } from '../../ui/stack';
import { ErrorNote, Note } from '../../ui/status';
import { Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { optionalDateSchema } from '../assets/asset-form';
import { DateField } from '../assets/date-field';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { usePicking } from '../shell/use-picking';
import { FilingFields } from './filing-fields';
import { droppedFiles, inspect, titleOfSameFile } from './intake';

const formSchema = (today: string) =>
  documentFieldsSchema.pick({ folder: true, assetId: true }).extend({
    papers: z.array(
      z.object({
        sha256: z.string(),
        title: documentFieldsSchema.shape.title,
        expiresOn: optionalDateSchema(today),
      }),
    ),
  });

export function UploadScreen() {
  const [{ edits }, snapshot] = [useVault(), useSnapshot()];
  const { assetId = null } = useLocalSearchParams<{ assetId?: string }>();
  const form = useForm({
    resolver: zodResolver(formSchema(useToday())),
    defaultValues: { folder: 'contracts', assetId, papers: [] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'papers' });
  /** By their hashes, so that a file chosen twice is there once. */
  const files = useRef(new Map<string, PickedFile>()).current;
  const [problems, setProblems] = useState<string[]>([]);
  const [unchecked, setUnchecked] = useState(0);

  const take = useCallback(
    async (picked: PickedFile[]) => {
      const refusals: string[] = [];
      setUnchecked((count) => count + picked.length);
      for (const file of picked) {
        const found =
          files.size < limits.filesAtOnce
            ? await inspect(file).catch(() => ({ problem: 'It could not be read.' }))
            : { problem: `Add up to ${limits.filesAtOnce} files at a time.` };
        if ('problem' in found) refusals.push(`${file.name}: ${found.problem}`);
        else if (!files.has(found.sha256)) {
          files.set(found.sha256, file);
          append({ ...found, title: titleFor(file.name), expiresOn: '' }, { shouldFocus: false });
        }
        setUnchecked((count) => count - 1);
      }
      setProblems(refusals);
    },
    [files, append],
  );
  const { pickWith, denial } = usePicking(take);
  useFocusEffect(
    useCallback(() => {
      if (droppedFiles.length > 0) void take(droppedFiles.splice(0));
      return filePickers.onDrop?.(take);
    }, [take]),
  );

  const submit = submitting(form, async ({ papers, ...filing }) => {
    if (unchecked > 0)
      return form.setError('root', {
        message: 'Some files are still being checked. Save again in a moment.',
      });
    if (papers.length === 0) return setProblems(['Choose a file first.']);
    for (const { sha256, ...details } of papers) {
      // Gone from the map once saved, so that a second try after a failure adds nothing twice.
      const file = files.get(sha256);
      if (file) await edits.addDocument({ ...details, ...filing }, file, sha256);
      files.delete(sha256);
    }
    goBack('/documents');
  });

  const { camera, photos, onDrop } = filePickers;
  return (
    <FormScreen
      title="Add documents"
      back="/documents"
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <Button
        variant="outline"
        icon="upload"
        label="Choose files"
        onPress={() =>
          pickWith(() => filePickers.files({ mimeTypes: Object.keys(fileExtensions), multiple: true }))
        }
      />
      {camera && (
        <Button variant="outline" icon="camera" label="Take a photo" onPress={() => pickWith(camera)} />
      )}
      {photos && (
        <Button variant="outline" icon="photos" label="Choose photos" onPress={() => pickWith(photos)} />
      )}
      <Text variant="secondary">{`PDFs or images of up to ${formatFileSize(limits.fileBytes)} each.${onDrop ? ' You can also drop them here.' : ''}`}</Text>
      {denial}
      {unchecked > 0 && <Text role="status">{`Checking ${countOf(unchecked, 'file')}…`}</Text>}
      <ErrorNote message={problems.join('\n')} />
      <FilingFields {...form.watch()} onChange={(filing) => form.setValues(filing, { shouldDirty: true })} />
      {fields.map(({ id, sha256 }, index) => {
        const [file, twin] = [
          files.get(sha256),
          !form.formState.isSubmitting && titleOfSameFile(snapshot, sha256),
        ];
        return (
          <Card key={id}>
            <Line style={{ justifyContent: 'space-between', minHeight: size.touch }}>
              <Text variant="secondary">
                {file ? `${file.name} · ${formatFileSize(file.sizeBytes)}` : 'Saved'}
              </Text>
              {file && (
                <Button
                  variant="text"
                  label="Leave out"
                  onPress={() => {
                    files.delete(sha256);
                    remove(index);
                  }}
                />
              )}
            </Line>
            {twin && (
              <Note icon="alert" tone="warn" text={`You already have this very file, as “${twin}”.`} />
            )}
            <FormField control={form.control} name={`papers.${index}.title`} label="Title" />
            <DateField
              control={form.control}
              name={`papers.${index}.expiresOn`}
              label="Expires on (optional)"
            />
          </Card>
        );
      })}
    </FormScreen>
  );
}
