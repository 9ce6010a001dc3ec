import { limits } from '@organizer/core/limits';
import { formatFileSize } from '@organizer/core/text/file-size';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { filePickers } from '../../platform/file-pickers';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Synced } from '../shell/synced';
import { usePicking } from '../shell/use-picking';
import { ImportPreview } from './import-preview';
import { LastImport } from './last-import';
import { loadReader } from './use-import';

export function ImportScreen() {
  const [file, setFile] = useState<PickedFile>();
  const { pickWith, denial } = usePicking(([picked]) => setFile(picked));
  useFocusEffect(
    useCallback(() => (file ? undefined : filePickers.onDrop?.(([dropped]) => setFile(dropped))), [file]),
  );
  // While the owner looks for the file. A failure shows when it is needed.
  useEffect(() => void loadReader().catch(() => {}), []);
  if (file) return <ImportPreview file={file} onClose={() => setFile(undefined)} />;

  return (
    <Screen title="Import" back="/settings">
      <Synced>
        <LastImport />
        <Text color="muted">{`Bring in your own spreadsheet (CSV or XLSX, up to ${formatFileSize(limits.importBytes)}), or a file from Sure, Monarch, Kubera or Ghostfolio. It needs a name and a value for each asset. You will see what it holds before anything is stored.`}</Text>
        <Button
          icon="sheet"
          label="Choose a file"
          onPress={() => pickWith(() => filePickers.files({ multiple: false }))}
        />
        {denial}
        <Button variant="text" label="Go to my assets" onPress={() => router.dismissTo('/assets')} />
      </Synced>
    </Screen>
  );
}
