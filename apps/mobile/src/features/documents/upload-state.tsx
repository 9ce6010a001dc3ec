import type { VaultDocument } from '@organizer/core/register/document';
import { useObservable } from '../../data/observable';
import { uploadProgress } from '../../data/uploads';
import { useSnapshot, useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Progress } from '../../ui/progress';
import { Column, Line } from '../../ui/stack';
import { Note, type Status } from '../../ui/status';

/** How a file that has not arrived yet stands, and what can be done about it. */
export function UploadState({ document: { id } }: { document: VaultDocument }) {
  const { edits } = useVault();
  const upload = useSnapshot().uploads.get(id);
  const progress = useObservable(uploadProgress);
  if (!upload)
    return <Note icon="pending" text="No file yet. If no other device is sending it, add it again." />;
  const fraction = progress?.id === id ? progress.fraction : null;
  const status: Status = upload.failure
    ? { icon: 'alert', tone: 'danger', text: `Upload failed. ${upload.failure}` }
    : {
        icon: 'pending',
        text: fraction === null ? 'Pending, waiting to upload' : `Uploading, ${Math.floor(fraction * 100)}%`,
      };
  return (
    <Column gap="xs">
      <Note {...status} />
      <Line gap="md">
        {upload.failure ? (
          <Button compact variant="soft" label="Retry" onPress={() => edits.retryUpload(id)} />
        ) : (
          <Progress fraction={fraction ?? 0} />
        )}
        <Button variant="text" label="Cancel upload" onPress={() => edits.remove('document', id)} />
      </Line>
    </Column>
  );
}
