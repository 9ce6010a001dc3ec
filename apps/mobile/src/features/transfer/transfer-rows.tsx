import { getExportLink, getRestoreLink, type Restored } from '@organizer/core/api/transfer';
import { countOf } from '@organizer/core/text/count';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { answerOf, messageOf, onOwnServer } from '../../data/http';
import { useRefreshHandover } from '../../data/server-data';
import { api } from '../../data/session';
import { useToday, useVault } from '../../data/use-vault';
import { filePickers } from '../../platform/file-pickers';
import type { PickedFile } from '../../platform/types';
import { Rows, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Banner, ErrorNote } from '../../ui/status';
import { DownloadRow } from '../shell/download-row';
import { LinkRow } from '../shell/link-row';
import { usePicking } from '../shell/use-picking';

function RestoredNotice({ assets, documents, contacts, missingFiles }: Restored) {
  const remarks = [
    missingFiles > 0 && `${countOf(missingFiles, 'file was', 'files were')} missing or damaged.`,
    contacts > 0 && 'Your handover is off. Invite your contacts again, and then turn it on.',
  ];
  return (
    <Banner
      icon="confirmed"
      tone={missingFiles > 0 ? 'warn' : 'accent'}
      lead={`Restored ${countOf(assets, 'asset')} and ${countOf(documents, 'document')}.`}
      text={remarks.filter(Boolean).join(' ')}
    />
  );
}

export function TransferRows() {
  const [{ syncNow }, refreshHandover, today] = [useVault(), useRefreshHandover(), useToday()];
  const [fraction, setFraction] = useState(0);
  const restore = useMutation({
    async mutationFn([file]: PickedFile[]) {
      const { url } = await api(getRestoreLink);
      return (
        file && answerOf<Restored>(file.send(onOwnServer(url), { headers: {}, onProgress: setFraction }))
      );
    },
    onSettled: () => Promise.all([syncNow(), refreshHandover()]),
  });
  const { pickWith, denial } = usePicking(restore.mutate);
  const progress = fraction < 1 ? `Sending… ${Math.floor(fraction * 100)}%` : 'Unpacking…';

  return (
    <Section title="Your data">
      <Rows>
        <LinkRow icon="sheet" to="/import" title="Import" detail="From a spreadsheet or another tracker" />
        <DownloadRow
          icon="download"
          title="Export everything"
          detail="One ZIP with all your documents, not encrypted"
          fileName={`Asset export ${today}.zip`}
          // Edits that are still on this device belong in it.
          getLink={() => syncNow().then(() => api(getExportLink))}
        />
        <Row
          leading={<IconTile name="upload" />}
          title="Restore an export"
          detail={restore.isPending ? progress : 'Into an account that is still empty'}
          onPress={() => restore.isPending || pickWith(() => filePickers.files({ multiple: false }))}
        />
        <LinkRow icon="refresh" to="/rates" title="Your own rates" detail="For a currency that has none" />
      </Rows>
      {denial}
      {restore.error && <ErrorNote message={messageOf(restore.error)} />}
      {restore.data && <RestoredNotice {...restore.data} />}
    </Section>
  );
}
