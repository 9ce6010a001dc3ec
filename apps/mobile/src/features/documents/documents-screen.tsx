import { limits } from '@organizer/core/limits';
import { type Folder, folderNames, folders, type VaultDocument } from '@organizer/core/register/document';
import { countOf } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useSnapshot } from '../../data/use-vault';
import { filePickers } from '../../platform/file-pickers';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { EmptyState } from '../../ui/placeholders';
import { Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Synced } from '../shell/synced';
import { byTitle, DocumentRow } from './document-row';
import { droppedFiles } from './intake';
import { useReadingNews } from './use-reading-news';
import { useSearch } from './use-search';

function StorageUsed({ documents }: { documents: VaultDocument[] }) {
  const used = documents.reduce((sum, { file }) => sum + (file?.sizeBytes ?? 0), 0);
  return (
    <Line gap="md">
      <Text variant="secondary">{`${formatFileSize(used)} of ${formatFileSize(limits.storageBytes)} used`}</Text>
      <Progress fraction={used / limits.storageBytes} />
    </Line>
  );
}

function Vault({ documents }: { documents: VaultDocument[] }) {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Folder | 'all'>('all');
  const shown = documents.filter(({ folder }) => filter === 'all' || folder === filter);
  const { matches, snippets, isTitlesOnly, isSearching } = useSearch(shown, text);
  const isSearch = text.trim() !== '';

  const groupOf = (title: string, items: VaultDocument[]) => ({
    title,
    items,
    aside: countOf(items.length, 'document'),
  });
  const groups = isSearch
    ? [groupOf('Matches', matches)]
    : [
        groupOf(
          'On their way',
          shown.filter(({ file }) => !file),
        ),
        ...folders.map((name) =>
          groupOf(
            folderNames[name],
            shown.filter(({ file, folder }) => file && folder === name),
          ),
        ),
      ];
  const remarks = isSearch
    ? [
        isSearching ? 'Searching…' : matches.length === 0 && `Nothing matches “${text.trim()}”.`,
        isTitlesOnly && 'Without a connection, only titles are searched.',
      ]
    : [shown.length === 0 && 'Nothing in this folder yet.'];
  const remark = remarks.filter(Boolean).join(' ');

  return (
    <>
      <SearchBar<Folder>
        label="Search titles and contents"
        text={text}
        onChangeText={setText}
        filters={folders}
        nameOf={(folder) => folderNames[folder]}
        filter={filter}
        onChangeFilter={setFilter}
      />
      <GroupedList
        groups={groups}
        renderRow={(document) => (
          <DocumentRow document={document} snippet={isSearch ? snippets.get(document.id) : undefined} />
        )}
        footer={
          isSearch || remark ? (
            <Text color="muted" role="status">
              {remark}
            </Text>
          ) : (
            <StorageUsed documents={documents} />
          )
        }
      />
    </>
  );
}

export function DocumentsScreen() {
  const byId = useSnapshot().register.documents;
  const documents = useMemo(() => [...byId.values()].sort(byTitle), [byId]);
  useReadingNews();
  useFocusEffect(
    useCallback(
      () =>
        filePickers.onDrop?.((files) => {
          droppedFiles.push(...files);
          router.push('/document/new');
        }),
      [],
    ),
  );
  return (
    <Screen
      title="Documents"
      width={720}
      scrolls={false}
      action={<Button compact icon="upload" label="Upload" onPress={() => router.push('/document/new')} />}
    >
      <Synced>
        {documents.length === 0 ? (
          <EmptyState
            icon="documents"
            title="Keep your papers here"
            text="Upload contracts, policies and deeds, as PDFs or photos. You can then find each by any word in it."
          />
        ) : (
          <Vault documents={documents} />
        )}
      </Synced>
    </Screen>
  );
}
