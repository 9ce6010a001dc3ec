import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSnapshot } from '../../data/use-vault';
import { filePickers } from '../../platform/file-pickers';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useColors, useLayout } from '../../ui/theme';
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
  const [colors, { hasTwoPanes }] = [useColors(), useLayout()];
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
  const list = (
    <Screen
      title="Documents"
      width={720}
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
  );
  return (
    <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.bg }}>
      <View
        style={
          isSplit ? { width: size.listPane, borderRightWidth: 1, borderColor: colors.line } : { flex: 1 }
        }
      >
        {list}
      </View>
      {selected && <DocumentDetail key={selected.id} document={selected} isPane />}
      {isSplit && !selected && (
        <Text color="muted" style={{ margin: 'auto' }}>
          Choose a document to see it here.
        </Text>
      )}
    </View>
  );
}
