import { type Asset, isOwnedWhole } from '@organizer/core/register/asset';
import { assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { positionOf } from '@organizer/core/register/position';
import { isStale } from '@organizer/core/register/upkeep';
import { memo } from 'react';
import { useRates } from '../../data/rates';
import { useSnapshot, useToday } from '../../data/use-vault';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/row';
import type { Status } from '../../ui/status';
import { Amount, Text } from '../../ui/text';
import { date } from '../shell/formats';
import { pendingNote } from '../shell/synced';
import { useMoney } from '../shell/use-money';
import { NoRateNotice, RatesDate } from './notices';
import { shareOf } from './ownership';
import { useWorth } from './worth';

export const detailOf = ({ institution, referenceLast4, locationText }: Asset): string =>
  `${institution || locationText} ${referenceLast4 && `••${referenceLast4}`}`.trim();

interface RowProps {
  asset: Asset;
  isSelected: boolean;
  worthOf: ReturnType<typeof useWorth>;
  onOpen(id: string): void;
}

const AssetRow = memo(function AssetRow({ asset, isSelected, worthOf, onOpen }: RowProps) {
  const [snapshot, today] = [useSnapshot(), useToday()];
  const staleNote: Status | false = isStale(asset, today) && {
    icon: 'waiting',
    tone: 'warn',
    text: asset.current ? `Valued ${date(asset.current.date)}` : 'Needs a value',
  };
  return (
    <Row
      title={asset.name}
      detail={[detailOf(asset), !isOwnedWhole(asset) && shareOf(asset)].filter(Boolean).join('\n')}
      note={pendingNote(snapshot, 'asset', asset.id) || staleNote}
      trailing={
        asset.closedOn ? (
          <Text variant="secondary">{date(asset.closedOn)}</Text>
        ) : (
          <Amount {...worthOf(asset)} />
        )
      }
      isSelected={isSelected}
      onPress={() => onOpen(asset.id)}
    />
  );
});

interface Props {
  assets: Asset[];
  selectedId?: string;
  onOpen(id: string): void;
  whenNone: string;
}

/** Assets under their kinds, each kind with its total. */
export const AssetGroups = memo(function AssetGroups({ assets, selectedId, onOpen, whenNone }: Props) {
  const [rates, money, worthOf] = [useRates(), useMoney(), useWorth()];
  const groups = assetGroups.map((group) => {
    const items = assets.filter((asset) => groupOf(asset) === group && !asset.closedOn);
    const { net, withoutRate } = positionOf(items, rates.convert);
    return {
      title: groupNames[group],
      icon: group,
      aside: withoutRate.length === items.length ? undefined : money(net, rates.baseCurrency),
      items,
      withoutRate,
    };
  });
  return (
    <>
      <NoRateNotice assets={groups.flatMap(({ withoutRate }) => withoutRate)} />
      <GroupedList
        groups={[...groups, { title: 'Closed', items: assets.filter(({ closedOn }) => closedOn) }]}
        renderRow={(asset) => (
          <AssetRow asset={asset} isSelected={asset.id === selectedId} worthOf={worthOf} onOpen={onOpen} />
        )}
        footer={
          assets.length > 0 ? (
            <RatesDate day={rates.ratesDateFor(assets)} />
          ) : (
            <Text color="muted">{whenNone}</Text>
          )
        }
      />
    </>
  );
});
