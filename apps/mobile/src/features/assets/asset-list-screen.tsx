import { type Asset, isOwnedWhole } from '@organizer/core/register/asset';
import { assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { positionOf } from '@organizer/core/register/position';
import { isStale } from '@organizer/core/register/upkeep';
import { folded } from '@organizer/core/text/folded';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useRates } from '../../data/rates';
import { useSnapshot, useToday } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import type { Status } from '../../ui/status';
import { Amount, Text } from '../../ui/text';
import { useColors, useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { date } from '../shell/formats';
import { pendingNote, Synced } from '../shell/synced';
import { useMoney } from '../shell/use-money';
import { byName } from './asset-link';
import { AssetDetail } from './asset-screen';
import { FirstAsset, NoRateNotice, RatesDate } from './notices';
import { shareOf } from './ownership';
import { useWorth } from './worth';

const detailOf = ({ institution, referenceLast4, locationText }: Asset) =>
  `${institution || locationText} ${referenceLast4 && `••${referenceLast4}`}`.trim();

export function AssetListScreen() {
  const snapshot = useSnapshot();
  const [rates, money, worthOf, today] = [useRates(), useMoney(), useWorth(), useToday()];
  const colors = useColors();
  const { hasTwoPanes } = useLayout();
  const { kind } = useLocalSearchParams();
  const [search, setSearch] = useState('');
  const [selectedId, select] = useState('');

  const filter = assetGroups.find((option) => option === kind) ?? 'all';
  const wanted = folded(search);
  const shown = [...snapshot.register.assets.values()]
    .filter(
      (asset) =>
        (filter === 'all' || groupOf(asset) === filter) &&
        folded(`${asset.name} ${detailOf(asset)}`).includes(wanted),
    )
    .sort(byName);
  const groups = assetGroups.map((group) => {
    const items = shown.filter((asset) => groupOf(asset) === group && !asset.closedOn);
    const { net, withoutRate } = positionOf(items, rates.convert);
    return {
      title: groupNames[group],
      icon: group,
      aside: money(net, rates.baseCurrency),
      items,
      withoutRate,
    };
  });
  const selected = hasTwoPanes
    ? (snapshot.register.assets.get(selectedId) ?? groups.flatMap(({ items }) => items)[0])
    : undefined;

  const closed = { title: 'Closed', items: shown.filter(({ closedOn }) => closedOn) };

  const staleNote = (asset: Asset): Status | false =>
    isStale(asset, today) && {
      icon: 'waiting',
      tone: 'warn',
      text: asset.current ? `Valued ${date(asset.current.date)}` : 'Needs a value',
    };
  const renderRow = (asset: Asset) => (
    <Row
      title={asset.name}
      detail={[detailOf(asset), !isOwnedWhole(asset) && shareOf(asset)].filter(Boolean).join(' · ')}
      note={pendingNote(snapshot, 'asset', asset.id) || staleNote(asset)}
      trailing={
        asset.closedOn ? (
          <Text variant="secondary">{date(asset.closedOn)}</Text>
        ) : (
          <Amount {...worthOf(asset)} />
        )
      }
      isSelected={asset.id === selected?.id}
      onPress={() => (hasTwoPanes ? select(asset.id) : router.push(`/asset/${asset.id}`))}
    />
  );
  const footer =
    shown.length > 0 ? (
      <RatesDate day={rates.ratesDateFor(shown)} />
    ) : (
      <Text color="muted">
        {wanted ? `Nothing matches “${search.trim()}”.` : 'Nothing of this kind yet.'}
      </Text>
    );

  return (
    <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.bg }}>
      <View
        style={
          hasTwoPanes ? { width: size.listPane, borderRightWidth: 1, borderColor: colors.line } : { flex: 1 }
        }
      >
        <Screen
          title="Assets"
          width={size.page}
          scrolls={false}
          action={<Button compact icon="add" label="Add" onPress={() => router.push('/asset/new')} />}
        >
          <Synced>
            {snapshot.register.assets.size === 0 ? (
              <FirstAsset />
            ) : (
              <>
                <SearchBar
                  label="Search assets"
                  text={search}
                  onChangeText={setSearch}
                  filters={assetGroups}
                  nameOf={(group) => groupNames[group]}
                  filter={filter}
                  onChangeFilter={(kind) => router.setParams({ kind })}
                />
                <NoRateNotice assets={groups.flatMap(({ withoutRate }) => withoutRate)} />
                <GroupedList groups={[...groups, closed]} renderRow={renderRow} footer={footer} />
              </>
            )}
          </Synced>
        </Screen>
      </View>
      {selected && <AssetDetail key={selected.id} asset={selected} isPane />}
    </View>
  );
}
