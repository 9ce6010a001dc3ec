import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import type { VaultDocument } from '@organizer/core/register/document';
import { describeFile } from '@organizer/core/register/file-types';
import { endsSoon } from '@organizer/core/register/upkeep';
import type { Snippet } from '@organizer/core/text/search';
import { router } from 'expo-router';
import { useSnapshot, useToday } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import type { Status } from '../../ui/status';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { compareNames, date } from '../shell/formats';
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

function Highlighted({ snippet }: { snippet: Snippet }) {
  const mark = { fontWeight: '600', backgroundColor: useColors().accentSoft } as const;
  return (
    <Text variant="secondary" numberOfLines={3}>
      {snippet.map(({ text, isMatch }, place) =>
        isMatch ? (
          <Text key={place} variant="label" style={mark}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function DocumentRow({
  document,
  snippet = [],
  showsUpload,
}: {
  document: VaultDocument;
  snippet?: Snippet;
  showsUpload?: boolean;
}) {
  const [today, isOwnUpload] = [useToday(), useSnapshot().uploads.has(document.id)];
  const { id, title, file, expiresOn } = document;
  const open = () => router.push(`/document/${id}`);
  if (!file) {
    // With buttons of its own inside, the row cannot be one.
    return (
      <Row leading={<Thumbnail document={document} />} title={title} onPress={isOwnUpload ? undefined : open}>
        <UploadState document={document} />
      </Row>
    );
  }
  const note =
    expiresOn && endsSoon(expiresOn, today)
      ? expiryNote(expiresOn, today)
      : showsUpload && ({ icon: 'confirmed', text: 'Uploaded' } as const);
  return (
    <Row
      leading={<Thumbnail document={document} />}
      title={title}
      detail={snippet.length > 0 ? undefined : detailOf(document)}
      note={note}
      onPress={open}
    >
      {snippet.length > 0 && <Highlighted snippet={snippet} />}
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
