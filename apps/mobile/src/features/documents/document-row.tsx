import type { VaultDocument } from '@organizer/core/register/document';
import { describeFile } from '@organizer/core/register/file-types';
import { router } from 'expo-router';
import type { Upload } from '../../data/store';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import type { Status } from '../../ui/status';
import { Text } from '../../ui/text';
import { date } from '../shell/formats';

export function uploadStatusOf({ file }: VaultDocument, upload: Upload | undefined): Status {
  if (file) return { icon: 'confirmed', text: 'Uploaded' };
  if (upload?.failure) return { icon: 'alert', tone: 'danger', text: `Upload failed. ${upload.failure}` };
  return { icon: 'pending', text: upload ? 'Pending, waiting to upload' : 'Pending on another device' };
}

export const detailOf = ({ file, addedOn }: VaultDocument): string =>
  [file && describeFile(file), addedOn && date(addedOn)].filter(Boolean).join(' · ');

export const byTitle = (a: VaultDocument, b: VaultDocument): number => a.title.localeCompare(b.title);

export function DocumentRow({ document }: { document: VaultDocument }) {
  const note = uploadStatusOf(document, useSnapshot().uploads.get(document.id));
  return (
    <Row
      leading={<IconTile name="document" tone="neutral" />}
      title={document.title}
      detail={detailOf(document)}
      note={note}
      onPress={() => router.push(`/document/${document.id}`)}
    />
  );
}

export function AssetDocuments({ assetId }: { assetId: string }) {
  const documents = [...useSnapshot().register.documents.values()]
    .filter((document) => document.assetId === assetId)
    .sort(byTitle);
  const attach = (
    <Button
      variant="text"
      label="Attach"
      onPress={() => router.push({ pathname: '/document/new', params: { assetId } })}
    />
  );
  return (
    <Section title="Documents" aside={attach}>
      {documents.length === 0 && (
        <Text variant="secondary" style={{ paddingHorizontal: 4 }}>
          Attach the contract or statement that proves it.
        </Text>
      )}
      <Rows>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Rows>
    </Section>
  );
}
