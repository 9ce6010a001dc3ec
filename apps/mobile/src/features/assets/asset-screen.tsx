import { toDecimal } from '@organizer/core/money/decimal';
import type { Asset } from '@organizer/core/register/asset';
import { groupNames, groupOf } from '@organizer/core/register/kinds';
import { signedAmount } from '@organizer/core/register/position';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRates } from '../../data/server-data';
import { useSnapshot, useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Line } from '../../ui/stack';
import { Note } from '../../ui/status';
import { Amount, Text } from '../../ui/text';
import { AssetDocuments } from '../documents/document-row';
import { Recipients } from '../handover/recipients';
import { DangerButton } from '../shell/danger-button';
import { date, money } from '../shell/formats';
import { Missing } from '../shell/missing';
import { pendingNote, Synced } from '../shell/synced';
import { worthOf } from './worth';

const HISTORY_PAGE = 12;

export function useRoutedAsset(): Asset | undefined {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return useSnapshot().register.assets.get(id);
}

const factsOf = ({ referenceLast4, locationText, insured, policyEndDate, beneficiaryNote, notes }: Asset) =>
  Object.entries({
    Reference: referenceLast4 && `••${referenceLast4}`,
    Location: locationText,
    'Insured amount': insured && money(toDecimal(insured.amount), insured.currency),
    'Policy ends': policyEndDate && date(policyEndDate),
    Beneficiary: beneficiaryNote,
    Notes: notes,
  });

function ValueHistory({ asset }: { asset: Asset }) {
  const [count, setCount] = useState(HISTORY_PAGE);
  const more = asset.history.length > count && (
    <Button variant="text" label="Show older" onPress={() => setCount(count * 4)} />
  );
  return (
    <Section title="Value history" aside={more}>
      <Rows>
        {asset.history
          .slice(-count)
          .reverse()
          .map((point) => (
            <Row
              key={point.id}
              title={date(point.date)}
              trailing={<Amount value={money(signedAmount(asset, point.amount), point.currency)} />}
            />
          ))}
      </Rows>
    </Section>
  );
}

export function AssetDetail({ asset, isPane }: { asset: Asset; isPane?: boolean }) {
  const { edits } = useVault();
  const pending = pendingNote(useSnapshot(), 'asset', asset.id);
  const { value, converted } = worthOf(asset, useRates());
  const group = groupOf(asset);

  async function remove() {
    await edits.remove('asset', asset.id);
    if (!isPane) goBack('/assets');
  }

  return (
    <Screen
      title={asset.name}
      width={720}
      back={isPane ? undefined : '/assets'}
      action={<Button variant="text" label="Edit" onPress={() => router.push(`/asset/${asset.id}/edit`)} />}
      footer={<Button label="Update value" onPress={() => router.push(`/asset/${asset.id}/value`)} />}
    >
      <Line>
        <Icon name={group} color={group} />
        <Text variant="secondary">{[groupNames[group], asset.institution].filter(Boolean).join(' · ')}</Text>
      </Line>
      <Synced>
        <Card>
          {asset.current && <Text variant="secondary">{`Valued ${date(asset.current.date)}`}</Text>}
          <Text variant="figure">{value}</Text>
          {converted && <Text variant="secondary">{converted}</Text>}
          {pending && <Note {...pending} />}
        </Card>
        <Rows>
          {factsOf(asset).map(([name, text]) => text && <Row key={name} title={name} detail={text} />)}
        </Rows>
        <AssetDocuments assetId={asset.id} />
        <ValueHistory asset={asset} />
        <Recipients asset={asset} />
        <DangerButton
          icon="remove"
          label="Delete this asset"
          title={`Delete ${asset.name}?`}
          text="Its value history goes with it, and its documents stay in your vault."
          confirmLabel="Delete"
          action={remove}
        />
      </Synced>
    </Screen>
  );
}

export function AssetScreen() {
  const asset = useRoutedAsset();
  return asset ? <AssetDetail asset={asset} /> : <Missing />;
}
