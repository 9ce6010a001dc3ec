import type { AssetEdit } from '@organizer/core/register/asset';
import { countOf } from '@organizer/core/text/count';
import { useSnapshot, useVault } from '../../data/use-vault';
import { Card } from '../../ui/card';
import { Progress } from '../../ui/progress';
import { Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DangerButton } from '../shell/danger-button';
import { date } from '../shell/formats';

export const LAST_IMPORT = 'last-import';

export interface ImportRecord {
  fileName: string;
  date: string;
  undo: AssetEdit[];
}

/** How far the latest import on this device has come, and the way to take it back. */
export function LastImport() {
  const { edits } = useVault();
  const { settings, pendingKeys } = useSnapshot();
  const last = settings.get(LAST_IMPORT) as ImportRecord | undefined;
  if (!last) return null;
  const { length } = last.undo;
  const sent = last.undo.filter(({ id }) => !pendingKeys.has(`asset/${id}`)).length;
  return (
    <Card>
      <Text variant="section" role="status">{`${countOf(length, 'asset')} imported`}</Text>
      <Text variant="secondary">{`From ${last.fileName}, on ${date(last.date)}.`}</Text>
      {sent < length && (
        <Line>
          <Text variant="secondary">{`Sent to the server: ${Math.floor((100 * sent) / length)}%`}</Text>
          <Progress fraction={sent / length} />
        </Line>
      )}
      <DangerButton
        label="Undo this import"
        title="Undo this import?"
        text="The assets that it added are deleted, with anything you have entered for them since. Those that it changed go back to how they were."
        confirmLabel="Undo"
        action={() => edits.editAssets(last.undo, [[LAST_IMPORT, undefined]])}
      />
    </Card>
  );
}
