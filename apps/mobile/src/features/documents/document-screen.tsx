import { limits } from '@organizer/core/limits';
import { folderNames, type OwnFile, type VaultDocument } from '@organizer/core/register/document';
import { fileExtensions } from '@organizer/core/register/file-types';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { messageOf } from '../../data/http';
import { isKept } from '../../data/papers';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { downloads } from '../../platform/downloads';
import { Button } from '../../ui/button';
import { Card, Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { ErrorNote, Note } from '../../ui/status';
import { Text } from '../../ui/text';
import { SwitchRow } from '../../ui/toggles';
import { size } from '../../ui/tokens';
import { DangerButton } from '../shell/danger-button';
import { Missing } from '../shell/missing';
import { detailOf, expiryNote } from './document-row';
import { Preview } from './preview';
import { useRoutedDocument } from './routed-document';
import { UploadState } from './upload-state';
import { useReadingNews } from './use-reading-news';

function ShareOut({ id, title, file: { mimeType } }: { id: string; title: string; file: OwnFile }) {
  const { papers } = useVault();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      downloads.share(
        await papers.original(id),
        `${title.replace(/\.(pdf|jpg|png)$/i, '')}.${fileExtensions[mimeType]}`,
        mimeType,
      ),
  });
  const look =
    Platform.OS === 'web'
      ? ({ icon: 'download', label: 'Download' } as const)
      : ({ icon: 'share', label: 'Share' } as const);
  return (
    <>
      {error && <ErrorNote message={messageOf(error)} />}
      <Button {...look} busy={isPending} busyLabel="One moment…" onPress={mutate} />
    </>
  );
}

function KeepSwitch({ document }: { document: VaultDocument }) {
  const { papers } = useVault();
  const isOn = isKept(useSnapshot(), document.id);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => (isOn ? papers.letGo(document.id) : papers.keep(document)),
  });
  const { pages = 0, problem } = document.file?.reading ?? {};
  const offer = problem
    ? 'To save or share it without a connection'
    : `To open it without a connection${pages > limits.pagesKeptOnDevice ? `, with a preview of ${limits.pagesKeptOnDevice} pages` : ''}`;
  return (
    <>
      <Rows>
        <SwitchRow
          title="Keep on this device"
          detail={isPending ? 'One moment…' : offer}
          value={isOn}
          onChange={() => isPending || mutate()}
        />
      </Rows>
      {error && <ErrorNote message={messageOf(error)} />}
    </>
  );
}

export function DocumentDetail({ document, isPane }: { document: VaultDocument; isPane?: boolean }) {
  const [{ edits }, { assets }, today] = [useVault(), useSnapshot().register, useToday()];
  const { id, title, file, folder, expiresOn } = document;
  const asset = assets.get(document.assetId ?? '');

  return (
    <Screen
      title={title}
      width={size.reading}
      back={isPane ? undefined : '/documents'}
      action={<Button variant="text" label="Edit" onPress={() => router.push(`/document/${id}/edit`)} />}
      footer={file && <ShareOut id={id} title={title} file={file} />}
    >
      <Text variant="secondary">{`${folderNames[folder]} · ${detailOf(document)}`}</Text>
      {expiresOn && <Note {...expiryNote(expiresOn, today)} />}
      {file ? (
        <Preview document={document} />
      ) : (
        <Card>
          <UploadState document={document} />
        </Card>
      )}
      <Rows>
        {asset && (
          <Row title="Linked asset" detail={asset.name} onPress={() => router.push(`/asset/${asset.id}`)} />
        )}
      </Rows>
      {file && <KeepSwitch document={document} />}
      <DangerButton
        icon="remove"
        label="Delete this document"
        title={`Delete ${title}?`}
        text="The file is removed for good, also from your handover."
        confirmLabel="Delete"
        action={() => edits.remove('document', id).then(() => isPane || goBack('/documents'))}
      />
    </Screen>
  );
}

export function DocumentScreen() {
  const document = useRoutedDocument();
  useReadingNews();
  return document ? <DocumentDetail document={document} /> : <Missing />;
}
