import type { Outcome, Problem } from '@organizer/core/import/outcome';
import type { PlannedAsset } from '@organizer/core/import/plan';
import { isOwnedWhole } from '@organizer/core/register/asset';
import { type AssetGroup, assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { countOf, formatCount } from '@organizer/core/text/count';
import type { ReactElement } from 'react';
import { ChoiceRow } from '../../ui/choice-row';
import { GroupedList } from '../../ui/grouped-list';
import { Row } from '../../ui/row';
import { Amount } from '../../ui/text';
import { useWorth } from '../assets/worth';
import { date } from '../shell/formats';

interface Props {
  header: ReactElement;
  outcome?: Outcome;
  plan: PlannedAsset[];
  leftOut: Record<string, boolean>;
  /** Null leaves the asset out. */
  onChoose(key: string, group: AssetGroup | null): void;
}

type Item = { id: string } & (PlannedAsset | Problem);

const statusNames = {
  new: 'New',
  updated: 'Updated',
  unchanged: 'Already as in the file',
  leftOut: 'Left out by you',
};

const detailOf = ({ asset }: PlannedAsset) =>
  [
    groupNames[groupOf(asset)],
    asset.institution,
    !isOwnedWhole(asset) && `Your ${asset.sharePercent}% share`,
    asset.closedOn ? 'Closed' : asset.current && date(asset.current.date),
    asset.history.length > 1 && countOf(asset.history.length, 'value'),
  ]
    .filter(Boolean)
    .join(' · ');

const listed = (title: string, items: (PlannedAsset | Problem)[]) => ({
  title,
  aside: formatCount(items.length),
  items: items.map((item, index): Item => ({ ...item, id: `${title} ${index}` })),
});

export function ImportList({ header, outcome, plan, leftOut, onChoose }: Props) {
  const worthOf = useWorth();
  const namesakes = plan
    .filter(({ hasNamesake, source }) => hasNamesake && !leftOut[source.key])
    .map(({ source, asset }) => ({
      row: source.row,
      message: `You already have a “${asset.name}” with another currency, institution or reference, or of which only one is a debt. Both will count.`,
    }));
  const groups = [
    listed('Please check', [...(outcome?.problems ?? []), ...namesakes]),
    ...Object.entries(statusNames).map(([wanted, title]) =>
      listed(
        title,
        plan.filter(({ status, source }) => (leftOut[source.key] ? 'leftOut' : status) === wanted),
      ),
    ),
    listed('Not counted', outcome?.skipped ?? []),
  ];
  const renderRow = (item: Item) =>
    'message' in item ? (
      <Row title={item.row ? `Row ${item.row}` : 'The whole file'} detail={item.message} />
    ) : (
      <ChoiceRow
        key={item.id}
        title={item.asset.name}
        detail={detailOf(item)}
        trailing={<Amount {...worthOf(item.asset)} />}
        options={[...assetGroups, null]}
        nameOf={(group) => (group ? groupNames[group] : 'Leave out')}
        value={leftOut[item.source.key] ? null : groupOf(item.asset)}
        onChange={(group) => onChoose(item.source.key, group)}
      />
    );
  return <GroupedList header={header} groups={groups} renderRow={renderRow} />;
}
