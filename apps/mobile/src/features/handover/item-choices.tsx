import { assetFilter, type Disclosure } from '@organizer/core/handover/disclosure';
import type { Asset } from '@organizer/core/register/asset';
import { type AssetGroup, assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { useSnapshot } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { CheckRow } from '../../ui/toggles';
import { byName } from '../assets/asset-link';
import { byTitle } from '../documents/document-row';

interface Props {
  disclosure: Disclosure;
  onChange(changes: Partial<Disclosure>): void;
}

const toggled = <T,>(list: T[], item: T, isIn: boolean): T[] => [
  ...list.filter((other) => other !== item),
  ...(isIn ? [item] : []),
];

export function AssetChoices({ disclosure, onChange }: Props) {
  const assets = [...useSnapshot().register.assets.values()].filter(({ closedOn }) => !closedOn).sort(byName);
  const { groups, assetIds, excludedAssetIds } = disclosure;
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
    const isWhole = groups.includes(group);
    const isOutside = (id: string) => !members.some((member) => member.id === id);
    const chooseGroup = (isOn: boolean) =>
      onChange({
        groups: toggled(groups, group, isOn),
        assetIds: assetIds.filter(isOutside),
        excludedAssetIds: excludedAssetIds.filter(isOutside),
      });
    return [
      <CheckRow
        key={group}
        title={groupNames[group]}
        detail={isWhole ? 'Also any that you add later' : undefined}
        value={isWhole && (members.every(isShared) || 'mixed')}
        onChange={chooseGroup}
      />,
      ...members.map((asset) => (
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
  return (
    <Section
      title="Documents"
      aside={`${documents.filter(({ id }) => documentIds.includes(id)).length} of ${documents.length} chosen`}
    >
      <Rows>
        {documents.length === 0 && (
          <Row
            title="No documents yet"
            detail="Sharing an asset does not share its documents. You choose each one here."
          />
        )}
        {documents.map(({ id, title, file }) => (
          <CheckRow
            key={id}
            title={title}
            detail={file ? undefined : 'Left out until it is uploaded'}
            value={documentIds.includes(id)}
            onChange={(isOn) => onChange({ documentIds: toggled(documentIds, id, isOn) })}
          />
        ))}
      </Rows>
    </Section>
  );
}
