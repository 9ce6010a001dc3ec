import { toDecimal } from '@organizer/core/money/decimal';
import { type Asset, isOwnedWhole } from '@organizer/core/register/asset';
import { groupNames, groupOf } from '@organizer/core/register/kinds';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useRates } from '../../data/rates';
import { useSnapshot, useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Later } from '../../ui/later';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Column, Line } from '../../ui/stack';
import { Banner, Note } from '../../ui/status';
import { Figure, Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { AssetDocuments } from '../documents/document-row';
import { Recipients } from '../handover/recipients';
import { usePosition } from '../overview/use-position';
import { DangerButton } from '../shell/danger-button';
import { date } from '../shell/formats';
import { Missing } from '../shell/missing';
import { pendingNote, Synced } from '../shell/synced';
import { useMoney } from '../shell/use-money';
import { RatesDate } from './notices';
import { Ownership } from './ownership';
import { useRoutedAsset } from './routed-asset';
import { ValueChart, ValueHistory } from './value-history';
import { UpdateValueButton } from './value-sheet';
import { useWorth } from './worth';

function Facts({ asset }: { asset: Asset }) {
  const money = useMoney();
  const facts = {
    Reference: asset.referenceLast4 && `••${asset.referenceLast4}`,
    Location: asset.locationText,
    'Insured amount': asset.insured && money(toDecimal(asset.insured.amount), asset.insured.currency),
    'Policy ends': asset.policyEndDate && date(asset.policyEndDate),
    Beneficiary: asset.beneficiaryNote,
    Notes: asset.notes,
    'Who to call': asset.whoToCall,
    'Instructions for your contact': asset.instructions,
  };
  if (!Object.values(facts).some(Boolean)) return null;
  return (
    <Section title="Details">
      <Rows>
        {Object.entries(facts).map(([name, text]) => text && <Row key={name} title={name} detail={text} />)}
      </Rows>
    </Section>
  );
}

/** So that a new value shows at once what it did to the whole. */
function InNetWorth() {
  const [{ net, withoutRate }, { baseCurrency }, money] = [usePosition(), useRates(), useMoney()];
  // The Overview explains a total that leaves something out.
  if (withoutRate.length > 0) return null;
  return <Text variant="secondary">{`Your net worth: ${money(net, baseCurrency, 0)}`}</Text>;
}

/** Reads the asset for itself, so that a new value shows before the rest of the screen follows. */
function Worth({ assetId }: { assetId: string }) {
  const [snapshot, worthOf, { ratesDateFor }] = [useSnapshot(), useWorth(), useRates()];
  const asset = snapshot.register.assets.get(assetId);
  if (!asset) return null;
  const pending = pendingNote(snapshot, 'asset', assetId);
  const { value, converted } = worthOf(asset);
  return (
    <Card>
      {asset.current && (
        <Text variant="secondary">{`${isOwnedWhole(asset) ? 'Valued' : 'Your share, valued'} ${date(asset.current.date)}`}</Text>
      )}
      <Figure>{value}</Figure>
      {converted && <Text variant="secondary">{converted}</Text>}
      <InNetWorth />
      <Later>
        {pending && <Note {...pending} />}
        <ValueChart asset={asset} />
        {converted && <RatesDate day={ratesDateFor([asset])} />}
      </Later>
    </Card>
  );
}

interface Props {
  asset: Asset;
  isPane?: boolean;
}

function AssetPage({ asset, isPane }: Props) {
  const { edits } = useVault();
  const hasColumns = useLayout().width >= size.page;
  // The list beside a pane already says how syncing stands.
  const Content = isPane ? Fragment : Synced;
  const group = groupOf(asset);
  const open = (page: string) => () => router.push(`/asset/${asset.id}/${page}`);

  async function remove() {
    await edits.remove('asset', asset.id);
    if (!isPane) goBack('/assets');
  }

  const mainAction = asset.closedOn ? (
    <Button
      variant="outline"
      compact={isPane}
      label="Reopen"
      onPress={() => edits.saveAsset({ closedOn: null }, undefined, asset.id)}
    />
  ) : (
    <UpdateValueButton asset={asset} compact={isPane} />
  );
  return (
    <Screen
      title={asset.name}
      width={size.reading}
      isPane={isPane}
      back={isPane ? undefined : '/assets'}
      action={
        <Line>
          <Button compact variant={isPane ? 'outline' : 'text'} label="Edit" onPress={open('edit')} />
          {isPane && mainAction}
        </Line>
      }
      footer={!isPane && mainAction}
      subtitle={
        <Line>
          <Icon name={group} color={group} />
          <Text variant="secondary">
            {[groupNames[group], asset.institution].filter(Boolean).join(' · ')}
          </Text>
        </Line>
      }
    >
      <Content>
        {asset.closedOn && (
          <Banner
            icon="closed"
            lead={`Closed ${date(asset.closedOn)}.`}
            text="It counts only in your history, and is left out of your handover."
          />
        )}
        <Worth assetId={asset.id} />
        <Column style={hasColumns && { flexDirection: 'row' }}>
          <Column style={hasColumns && { flex: 1 }}>
            <Ownership asset={asset} />
            <Facts asset={asset} />
            <AssetDocuments assetId={asset.id} />
          </Column>
          <Column style={hasColumns && { flex: 1 }}>
            <ValueHistory asset={asset} />
            <Recipients asset={asset} />
          </Column>
        </Column>
        <Column style={hasColumns && { flexDirection: 'row' }}>
          {!asset.closedOn && (
            <Button
              variant="outline"
              icon="closed"
              label={asset.isLiability ? 'Mark as paid off' : 'Mark as sold or closed'}
              onPress={open('close')}
            />
          )}
          <DangerButton
            icon="remove"
            label={asset.isLiability ? 'Delete this loan' : 'Delete this asset'}
            title={`Delete ${asset.name}?`}
            text="Its value history goes with it, and its documents stay in your vault."
            confirmLabel="Delete"
            action={remove}
          />
        </Column>
      </Content>
    </Screen>
  );
}

export const AssetDetail = (props: Props) => (
  <Later>
    <AssetPage {...props} />
  </Later>
);

export function AssetScreen() {
  const asset = useRoutedAsset();
  return asset ? <AssetDetail asset={asset} /> : <Missing />;
}
