import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DocumentFields,
  documentFieldsSchema,
  folderNames,
  folders,
} from '@organizer/core/register/document';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSnapshot } from '../../data/use-vault';
import { Rows } from '../../ui/card';
import { ChipField } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { CheckRow } from '../../ui/toggles';

const schema = documentFieldsSchema.omit({ addedOn: true });

export const useDocumentForm = ({ title, folder, assetId }: Omit<DocumentFields, 'addedOn'>) =>
  useForm({ resolver: zodResolver(schema), defaultValues: { title, folder, assetId } });

export function DocumentFormFields({
  form: { control, setValue },
}: {
  form: ReturnType<typeof useDocumentForm>;
}) {
  const { assets } = useSnapshot().register;
  const [folder, assetId] = useWatch({ control, name: ['folder', 'assetId'] });
  const [isChoosing, setChoosing] = useState(false);

  function link(id: string | null) {
    setValue('assetId', id, { shouldDirty: true });
    setChoosing(false);
  }

  return (
    <>
      <FormField control={control} name="title" label="Title" />
      <ChipField
        label="Folder"
        options={folders}
        nameOf={(option) => folderNames[option]}
        value={folder}
        onChange={(option) => setValue('folder', option, { shouldDirty: true })}
      />
      <Rows>
        <Row
          title="Linked asset"
          detail={assets.get(assetId ?? '')?.name ?? 'None'}
          onPress={assets.size > 0 ? () => setChoosing(!isChoosing) : undefined}
        />
        {isChoosing &&
          [...assets.values()]
            .sort((a, b) => a.name.localeCompare(b.name))
            .map(({ id, name }) => (
              <CheckRow
                key={id}
                title={name}
                value={id === assetId}
                onChange={(isOn) => link(isOn ? id : null)}
              />
            ))}
      </Rows>
    </>
  );
}
