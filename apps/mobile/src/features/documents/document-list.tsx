import { limits } from '@organizer/core/limits';
import { type Folder, folderNames, folders, type VaultDocument } from '@organizer/core/register/document';
import { countOf } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import { useState } from 'react';
import { GroupedList } from '../../ui/grouped-list';
import { Progress } from '../../ui/progress';
import { SearchBar } from '../../ui/search-bar';
import { Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DocumentRow } from './document-row';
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

interface Props {
  documents: VaultDocument[];
  selectedId?: string;
  onOpen?(id: string): void;
}

export function DocumentList({ documents, selectedId, onOpen }: Props) {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Folder | 'all'>('all');
  const isInFolder = ({ folder }: VaultDocument) => filter === 'all' || folder === filter;
  const shown = documents.filter(isInFolder);
  const unread = shown.filter(({ file }) => file && !file.reading).length;
  const { query, matches: everywhere, matchOf, isTitlesOnly, isSearching } = useSearch(documents, text);
  const matches = everywhere.filter(isInFolder);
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
        isTitlesOnly
          ? 'Without a connection, only titles are searched.'
          : unread > 0 && `${countOf(unread, 'document is', 'documents are')} still being read.`,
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
        // Another search or folder starts at its top.
        key={`${filter} ${query}`}
        groups={groups}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            match={isSearch ? matchOf(document.id) : undefined}
            isSelected={document.id === selectedId}
            onOpen={onOpen}
          />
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
