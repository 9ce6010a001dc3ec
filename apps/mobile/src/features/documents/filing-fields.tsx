import { type Folder, folderNames, folders } from '@organizer/core/register/document';
import { useSnapshot } from '../../data/use-vault';
import { ChipField } from '../../ui/choices';
import { AssetLink } from '../assets/asset-link';

export interface Filing {
  folder: Folder;
  assetId: string | null;
}

export function FilingFields({ folder, assetId, onChange }: Filing & { onChange(filing: Filing): void }) {
  const { assets } = useSnapshot().register;
  return (
    <>
      <ChipField
        label="Folder"
        options={folders}
        nameOf={(option) => folderNames[option]}
        value={folder}
        onChange={(folder) => onChange({ folder, assetId })}
      />
      <AssetLink
        label="Linked asset"
        assets={[...assets.values()]}
        value={assetId}
        onChange={(assetId) => onChange({ folder, assetId })}
      />
    </>
  );
}
