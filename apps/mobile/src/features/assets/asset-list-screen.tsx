import type { Asset } from '@organizer/core/register/asset';
import { assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { positionOf } from '@organizer/core/register/position';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useRates } from '../../data/server-data';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Chips } from '../../ui/choices';
import { Field } from '../../ui/field';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Amount, Text } from '../../ui/text';
import { useColors, useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { money } from '../shell/formats';
import { pendingNote, Synced } from '../shell/synced';
import { AssetDetail } from './asset-screen';
import { FirstAsset, NoRateNotice, RatesDate } from './notices';
import { worthOf } from './worth';

const filters = ['all', ...assetGroups] as const;

const searchable = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const detailOf = ({ institution, referenceLast4, locationText }: Asset) =>
  `${institution || locationText} ${referenceLast4 && `••${referenceLast4}`}`.trim();

export function AssetListScreen() {
  const snapshot = useSnapshot();
  const rates = useRates();
  const colors = useColors();
  const { hasTwoPanes } = useLayout();
  const { kind } = useLocalSearchParams();
  const [search, setSearch] = useState('');
  const [selectedId, select] = useState('');

  const filter = filters.find((option) => option === kind) ?? 'all';
  const wanted = searchable(search.trim());
  const shown = [...snapshot.register.assets.values()]
    .filter(
      (asset) =>
        (filter === 'all' || groupOf(asset) === filter) &&
        searchable(`${asset.name} ${detailOf(asset)}`).includes(wanted),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
  const groups = assetGroups.map((group) => {
    const items = shown.filter((asset) => groupOf(asset) === group);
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

  const renderRow = (asset: Asset) => (
    <Row
      title={asset.name}
      detail={detailOf(asset)}
      note={pendingNote(snapshot, 'asset', asset.id)}
      trailing={<Amount {...worthOf(asset, rates)} />}
      isSelected={asset.id === selected?.id}
      onPress={() => (hasTwoPanes ? select(asset.id) : router.push(`/asset/${asset.id}`))}
    />
  );
  const footer =
    shown.length > 0 ? (
      <RatesDate day={rates.ratesDate} />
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
                <Field
                  hideLabel
                  label="Search assets"
                  placeholder="Search assets"
                  inputMode="search"
                  value={search}
                  onChangeText={setSearch}
                />
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  style={{ flexGrow: 0, flexShrink: 0 }}
                >
                  <Chips
                    label="Show"
                    options={filters}
                    nameOf={(option) => (option === 'all' ? 'All' : groupNames[option])}
                    value={filter}
                    onChange={(kind) => router.setParams({ kind })}
                  />
                </ScrollView>
                <NoRateNotice assets={groups.flatMap(({ withoutRate }) => withoutRate)} />
                <GroupedList groups={groups} renderRow={renderRow} footer={footer} />
              </>
            )}
          </Synced>
        </Screen>
      </View>
      {selected && <AssetDetail key={selected.id} asset={selected} isPane />}
    </View>
  );
}
