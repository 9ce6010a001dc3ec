import { previewPackage } from '@organizer/core/api/contacts';
import type { Package, SharedAsset } from '@organizer/core/handover/package';
import { describeSharedAsset, INCOMPLETE } from '@organizer/core/handover/package-wording';
import { describeFile } from '@organizer/core/register/file-types';
import { groupOf } from '@organizer/core/register/kinds';
import { countOf } from '@organizer/core/text/count';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDeviceSetting } from '../../data/device-settings';
import { api } from '../../data/session';
import { useSnapshot } from '../../data/use-vault';
import { locale } from '../../platform/locale';
import { Card, Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { EmptyState } from '../../ui/placeholders';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Banner, Note } from '../../ui/status';
import { Amount, Text } from '../../ui/text';
import { Loading } from './loading';

function assetRow(asset: SharedAsset) {
  const { detail, lines, amount, converted } = describeSharedAsset(asset, locale);
  const value = asset.values ? (
    <Amount value={amount ?? ''} converted={converted} />
  ) : (
    <Text variant="secondary">Value not shared</Text>
  );
  const group = groupOf(asset);
  return (
    <Row
      key={asset.id}
      leading={<Icon name={group} color={group} />}
      title={asset.name}
      detail={[detail, ...lines].join('\n')}
      trailing={value}
    />
  );
}

const section = (noun: string, rows: ReactElement[]) =>
  rows.length > 0 && (
    <Section title={countOf(rows.length, noun)}>
      <Rows>{rows}</Rows>
    </Section>
  );

const Contents = ({ message, assets, documents, isIncomplete }: Package) => (
  <>
    {isIncomplete && <Banner icon="warning" tone="warn" text={INCOMPLETE} />}
    {message !== '' && (
      <Card>
        <Text>{message}</Text>
        <Text variant="secondary">Your message</Text>
      </Card>
    )}
    {section('asset', assets.filter(({ isLiability }) => !isLiability).map(assetRow))}
    {section('loan', assets.filter(({ isLiability }) => isLiability).map(assetRow))}
    {section(
      'document',
      documents.map((document) => (
        <Row
          key={document.id}
          leading={<Icon name="document" />}
          title={document.title}
          detail={describeFile(document)}
        />
      )),
    )}
    {assets.length + documents.length === 0 && (
      <EmptyState
        icon="preview"
        title="No assets or documents"
        text="Go back and choose what they should receive."
      />
    )}
  </>
);

export function PreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Asked for again whenever an edit has reached the server, and never shown from memory.
  const [isHidden] = useDeviceSetting('hide-amounts');
  const unsent = useSnapshot().pendingKeys.size;
  const query = useQuery({
    queryKey: [previewPackage.url, id, unsent],
    gcTime: 0,
    queryFn: () => api(previewPackage, { params: { id } }),
  });
  return (
    <Screen title="What they will see" back={`/contact/${id}`}>
      <Text color="muted">
        With your name, this is all that they would receive today. Nothing is sent now.
      </Text>
      {isHidden && query.data?.assets.some(({ values }) => values) ? (
        <Note
          icon="preview"
          text="This preview holds amounts. Turn off “Hide amounts” in Settings to see it."
        />
      ) : query.data ? (
        <Contents {...query.data} />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}
