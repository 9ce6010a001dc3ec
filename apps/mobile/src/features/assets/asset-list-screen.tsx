import { assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { folded } from '@organizer/core/text/folded';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { SplitView } from '../../ui/split-view';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { Synced } from '../shell/synced';
import { AssetGroups, detailOf } from './asset-groups';
import { byName } from './asset-link';
import { AssetDetail } from './asset-screen';
import { FirstAsset } from './notices';

const openScreenOf = (id: string) => router.push(`/asset/${id}`);

export function AssetListScreen() {
  const { assets } = useSnapshot().register;
  const { hasTwoPanes } = useLayout();
  const { kind } = useLocalSearchParams();
  const [search, setSearch] = useState('');
  const [selectedId, select] = useState('');

  const filter = assetGroups.find((option) => option === kind) ?? 'all';
  // Deferred, so that a key press shows before the list follows it.
  const wanted = useDeferredValue(search).trim();
  const searchable = useMemo(
    () =>
      [...assets.values()]
        .sort(byName)
        .map((asset) => ({ asset, words: folded(`${asset.name} ${detailOf(asset)}`) })),
    [assets],
  );
  const shown = useMemo(() => {
    const part = folded(wanted);
    return searchable.flatMap(({ asset, words }) =>
      (filter === 'all' || groupOf(asset) === filter) && words.includes(part) ? asset : [],
    );
  }, [searchable, filter, wanted]);
  const firstIn = (group: string) => shown.find((asset) => groupOf(asset) === group && !asset.closedOn);
  const selected = hasTwoPanes
    ? (assets.get(selectedId) ?? assetGroups.map(firstIn).find(Boolean))
    : undefined;

  return (
    <SplitView
      isSplit={hasTwoPanes && assets.size > 0}
      detail={selected && <AssetDetail key={selected.id} asset={selected} isPane />}
      whenNoDetail="Choose an asset to see it here."
    >
      <Screen
        title="Assets"
        width={size.reading}
        scrolls={false}
        action={<Button compact icon="add" label="Add" onPress={() => router.push('/asset/new')} />}
      >
        <Synced>
          {assets.size === 0 ? (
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
              <AssetGroups
                assets={shown}
                selectedId={selected?.id}
                onOpen={hasTwoPanes ? select : openScreenOf}
                whenNone={wanted ? `Nothing matches “${wanted}”.` : 'Nothing of this kind yet.'}
              />
            </>
          )}
        </Synced>
      </Screen>
    </SplitView>
  );
}
