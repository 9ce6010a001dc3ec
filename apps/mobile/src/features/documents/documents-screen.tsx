import { folderNames, folders } from '@organizer/core/register/document';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Synced } from '../shell/synced';
import { byTitle, DocumentRow } from './document-row';

export function DocumentsScreen() {
  const documents = [...useSnapshot().register.documents.values()].sort(byTitle);
  const groups = folders.map((folder) => {
    const items = documents.filter((document) => document.folder === folder);
    return { title: folderNames[folder], aside: countOf(items.length, 'document'), items };
  });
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
            text="Upload contracts, policies and deeds, as PDFs or photos."
          />
        ) : (
          <GroupedList groups={groups} renderRow={(document) => <DocumentRow document={document} />} />
        )}
      </Synced>
    </Screen>
  );
}
