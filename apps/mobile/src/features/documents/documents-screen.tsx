import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useSnapshot } from '../../data/use-vault';
import { filePickers } from '../../platform/file-pickers';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { SplitView } from '../../ui/split-view';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { Synced } from '../shell/synced';
import { DocumentList } from './document-list';
import { byTitle } from './document-row';
import { DocumentDetail } from './document-screen';
import { droppedFiles } from './intake';
import { useReadingNews } from './use-reading-news';

const upload = () => router.push('/document/new');

export function DocumentsScreen() {
  const byId = useSnapshot().register.documents;
  const documents = useMemo(() => [...byId.values()].sort(byTitle), [byId]);
  const { hasTwoPanes } = useLayout();
  const [selectedId, select] = useState('');
  const isSplit = hasTwoPanes && documents.length > 0;
  // None opens by itself: a paper may show more than its owner wants on the screen just then.
  const selected = isSplit ? byId.get(selectedId) : undefined;
  useReadingNews();
  useFocusEffect(
    useCallback(
      () =>
        filePickers.onDrop?.((files) => {
          droppedFiles.push(...files);
          upload();
        }),
      [],
    ),
  );
  return (
    <SplitView
      isSplit={isSplit}
      detail={selected && <DocumentDetail key={selected.id} document={selected} isPane />}
      whenNoDetail="Choose a document to see it here."
    >
      <Screen
        title="Documents"
        width={size.reading}
        scrolls={false}
        action={<Button compact icon="upload" label="Upload" onPress={upload} />}
      >
        <Synced>
          {documents.length === 0 ? (
            <EmptyState
              icon="documents"
              title="Keep your papers here"
              text="Upload contracts, policies and deeds, as PDFs or photos. You can then find each by any word in it."
              action={<Button variant="soft" label="Add a document" onPress={upload} />}
            />
          ) : (
            <DocumentList
              documents={documents}
              selectedId={selected?.id}
              onOpen={isSplit ? select : undefined}
            />
          )}
        </Synced>
      </Screen>
    </SplitView>
  );
}
