import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import type { VaultDocument } from '@organizer/core/register/document';
import { describeFile } from '@organizer/core/register/file-types';
import { endsSoon } from '@organizer/core/register/upkeep';
import { router } from 'expo-router';
import { isKept } from '../../data/papers';
import { useSnapshot, useToday } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Note, type Status } from '../../ui/status';
import { Text } from '../../ui/text';
import { compareNames, date } from '../shell/formats';
import { type Match, Passage } from './passage';
import { Thumbnail } from './thumbnail';
import { UploadState } from './upload-state';

export const detailOf = ({ file, addedOn }: VaultDocument): string =>
  [file && describeFile(file), addedOn && date(addedOn)].filter(Boolean).join(' · ');

export const byTitle = (a: VaultDocument, b: VaultDocument): number => compareNames(a.title, b.title);

export const expiryNote = (end: CalendarDate, today: CalendarDate): Status => ({
  icon: 'calendar',
  tone: endsSoon(end, today) ? 'warn' : 'neutral',
  text: `${end < today ? 'Expired' : 'Expires'} ${date(end)}`,
});

export function DocumentRow({
  document,
  match,
  showsUpload,
  isSelected,
  onOpen = (id) => router.push(`/document/${id}`),
}: {
  document: VaultDocument;
  match?: Match;
  showsUpload?: boolean;
  isSelected?: boolean;
  onOpen?(id: string): void;
}) {
  const [today, snapshot] = [useToday(), useSnapshot()];
  const isOwnUpload = snapshot.uploads.has(document.id);
  const { id, title, file, expiresOn } = document;
  const open = () => onOpen(id);
  if (!file) {
    // With buttons of its own inside, the row cannot be one.
    return (
      <Row leading={<Thumbnail document={document} />} title={title} onPress={isOwnUpload ? undefined : open}>
        <UploadState document={document} />
      </Row>
    );
  }
  const notes: (Status | false | undefined)[] = [
    expiresOn !== null && endsSoon(expiresOn, today) && expiryNote(expiresOn, today),
    isKept(snapshot, id) && { icon: 'device', text: 'On this device' },
    showsUpload && { icon: 'confirmed', text: 'Uploaded' },
  ];
  const note = notes.find(Boolean);
  return (
    <Row
      leading={<Thumbnail document={document} />}
      title={title}
      detail={match ? undefined : detailOf(document)}
      isSelected={isSelected}
      onPress={open}
    >
      {match && <Passage id={id} {...match} otherwise={detailOf(document)} />}
      {note && <Note {...note} />}
    </Row>
  );
}

export function AssetDocuments({ assetId }: { assetId: string }) {
  const documents = [...useSnapshot().register.documents.values()]
    .filter((document) => document.assetId === assetId)
    .sort(byTitle);
  const attach = (
    <Button
      variant="text"
      label="Attach"
      onPress={() => router.push({ pathname: '/document/new', params: { assetId } })}
    />
  );
  return (
    <Section title="Documents" aside={attach}>
      {documents.length === 0 && (
        <Text variant="secondary" style={{ paddingHorizontal: 4 }}>
          Attach the contract or statement that proves it.
        </Text>
      )}
      <Rows>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} showsUpload />
        ))}
      </Rows>
    </Section>
  );
}
