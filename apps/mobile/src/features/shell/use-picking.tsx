import { useState } from 'react';
import { filePickers } from '../../platform/file-pickers';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { ErrorNote } from '../../ui/status';

/** Runs a picker, and explains if the device does not allow it. */
export function usePicking(take: (files: PickedFile[]) => unknown) {
  const [isDenied, setDenied] = useState(false);
  return {
    async pickWith(picker: () => Promise<PickedFile[]>) {
      const files = await picker().catch(() => null);
      setDenied(!files);
      if (files?.length) await take(files);
    },
    denial: isDenied && (
      <>
        <ErrorNote message="That could not be opened. This app may not be allowed to use your files or your camera." />
        {filePickers.openSettings && (
          <Button variant="soft" label="Open settings" onPress={filePickers.openSettings} />
        )}
      </>
    ),
  };
}
