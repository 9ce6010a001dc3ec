import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DocumentFields,
  documentFieldsSchema,
  folderNames,
  folders,
} from '@organizer/core/register/document';
import { useForm, useWatch } from 'react-hook-form';
import { useSnapshot } from '../../data/use-vault';
import { ChipField } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { AssetLink } from '../assets/asset-link';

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
      <AssetLink
        label="Linked asset"
        assets={[...assets.values()]}
        value={assetId}
        onChange={(id) => setValue('assetId', id, { shouldDirty: true })}
      />
    </>
  );
}
