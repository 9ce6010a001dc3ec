import { assetFilter, type Disclosure } from '@organizer/core/handover/disclosure';
import type { Asset } from '@organizer/core/register/asset';
import { type AssetGroup, assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { useState } from 'react';
import { View } from 'react-native';
import { useSnapshot } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { CheckRow } from '../../ui/toggles';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { byName } from '../assets/asset-link';
import { byTitle } from '../documents/document-row';

interface Props {
  disclosure: Disclosure;
  onChange(changes: Partial<Disclosure>): void;
}

/** A longer list starts folded. */
const SHORT_LIST = 6;

const toggled = <T,>(list: T[], item: T, isIn: boolean): T[] => [
  ...list.filter((other) => other !== item),
  ...(isIn ? [item] : []),
];

export function AssetChoices({ disclosure, onChange }: Props) {
  const assets = [...useSnapshot().register.assets.values()].filter(({ closedOn }) => !closedOn).sort(byName);
  const [unfolded, setUnfolded] = useState<AssetGroup[]>(assets.length <= SHORT_LIST ? [...assetGroups] : []);
  const { groups, assetIds, excludedAssetIds } = disclosure;
  const { fontScale } = useLayout();
  const isShared = assetFilter(disclosure);

  function chooseAsset(asset: Asset, isOn: boolean) {
    const isCovered = groups.includes(groupOf(asset));
    onChange({
      assetIds: toggled(assetIds, asset.id, isOn && !isCovered),
      excludedAssetIds: toggled(excludedAssetIds, asset.id, !isOn && isCovered),
    });
  }

  function rowsFor(group: AssetGroup) {
    const members = assets.filter((asset) => groupOf(asset) === group);
    const [isWhole, isUnfolded] = [groups.includes(group), unfolded.includes(group)];
    const memberIds = new Set(members.map(({ id }) => id));
    const isOutside = (id: string) => !memberIds.has(id);
    const chooseGroup = (isOn: boolean) =>
      onChange({
        groups: toggled(groups, group, isOn),
        assetIds: assetIds.filter(isOutside),
        excludedAssetIds: excludedAssetIds.filter(isOutside),
      });
    const count = `${members.filter(isShared).length} of ${members.length}`;
    return [
      <Line key={group} style={{ flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 }}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale }}>
          <CheckRow
            title={groupNames[group]}
            detail={isWhole ? 'Also any that you add later' : undefined}
            // Never empty while something inside it is shared, as the list may be folded.
            value={isWhole ? members.every(isShared) || 'mixed' : members.some(isShared) && 'mixed'}
            onChange={chooseGroup}
          />
        </View>
        {members.length > 0 && (
          <Touchable
            aria-label={`${groupNames[group]}, ${count}`}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(toggled(unfolded, group, !isUnfolded))}
            style={{ paddingRight: space.lg }}
          >
            <Line>
              <Text variant="secondary">{count}</Text>
              <Icon name={isUnfolded ? 'down' : 'forward'} />
            </Line>
          </Touchable>
        )}
      </Line>,
      ...(isUnfolded ? members : []).map((asset) => (
        <CheckRow
          key={asset.id}
          isNested
          title={asset.name}
          value={isShared(asset)}
          onChange={(isOn) => chooseAsset(asset, isOn)}
        />
      )),
    ];
  }

  return (
    <Section title="Assets and loans" aside={`${assets.filter(isShared).length} of ${assets.length} chosen`}>
      <Rows>{assetGroups.flatMap(rowsFor)}</Rows>
    </Section>
  );
}

export function DocumentChoices({ disclosure: { documentIds }, onChange }: Props) {
  const documents = [...useSnapshot().register.documents.values()].sort(byTitle);
  const [shown, setShown] = useState(SHORT_LIST);
  const chosen = new Set(documentIds);
  return (
    <Section
      title="Documents"
      aside={`${documents.filter(({ id }) => chosen.has(id)).length} of ${documents.length} chosen`}
    >
      <Rows>
        {documents.length === 0 && (
          <Row
            title="No documents yet"
            detail="Sharing an asset does not share its documents. You choose each one here."
          />
        )}
        {documents.slice(0, shown).map(({ id, title, file }) => (
          <CheckRow
            key={id}
            title={title}
            detail={file ? undefined : 'Left out until it is uploaded'}
            value={chosen.has(id)}
            onChange={(isOn) => onChange({ documentIds: toggled(documentIds, id, isOn) })}
          />
        ))}
        {documents.length > shown && (
          <Row
            title={`Show more of the ${documents.length}`}
            trailing={<Icon name="down" />}
            onPress={() => setShown(shown * 10)}
          />
        )}
      </Rows>
    </Section>
  );
}
