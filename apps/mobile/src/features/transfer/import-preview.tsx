import { groupChoiceKey, type Problem } from '@organizer/core/import/outcome';
import { type PlannedAsset, planImport } from '@organizer/core/import/plan';
import { limits } from '@organizer/core/limits';
import { assetGroups, groupNames, groupOf } from '@organizer/core/register/kinds';
import { positionOf } from '@organizer/core/register/position';
import { countOf, formatCount } from '@organizer/core/text/count';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { messageOf } from '../../data/http';
import { useRates } from '../../data/rates';
import { useSnapshot, useVault } from '../../data/use-vault';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { GroupedList } from '../../ui/grouped-list';
import { Progress } from '../../ui/progress';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Column, Line } from '../../ui/stack';
import { ErrorNote } from '../../ui/status';
import { Amount, Figure, Text } from '../../ui/text';
import { NoRateNotice } from '../assets/notices';
import { useWorth } from '../assets/worth';
import { date } from '../shell/formats';
import { useMoney } from '../shell/use-money';
import { ImportSettings } from './import-settings';
import { type ImportRecord, LAST_IMPORT } from './last-import';
import { useImport } from './use-import';

type Item = { id: string } & (PlannedAsset | Problem);

const statusNames = { new: 'New', updated: 'Updated', unchanged: 'Already as in the file' };

const detailOf = ({ asset }: PlannedAsset) =>
  [
    groupNames[groupOf(asset)],
    asset.institution,
    asset.current && date(asset.current.date),
    asset.history.length > 1 && countOf(asset.history.length, 'value'),
  ]
    .filter(Boolean)
    .join(' · ');

export function ImportPreview({ file, onClose }: { file: PickedFile; onClose(): void }) {
  const [{ edits }, { assets }, { baseCurrency, convert }, money, worthOf] = [
    useVault(),
    useSnapshot().register,
    useRates(),
    useMoney(),
    useWorth(),
  ];
  const { outcome, choices, choose, fraction, failure } = useImport(file);
  const plan = useMemo(
    () => planImport(outcome?.assets ?? [], [...assets.values()], randomUUID),
    [outcome, assets],
  );
  const after = useMemo(
    () => new Map([...assets, ...plan.map(({ asset }) => [asset.id, asset] as const)]),
    [assets, plan],
  );
  const position = useMemo(() => positionOf(after.values(), convert), [after, convert]);
  const changes = plan.filter(({ status }) => status !== 'unchanged');
  const save = useMutation({
    mutationFn() {
      const record: ImportRecord = {
        fileName: file.name,
        date: choices.today,
        undo: changes.map(({ undo }) => undo),
      };
      return edits.editAssets(
        changes.map(({ edit }) => edit),
        [[LAST_IMPORT, record]],
      );
    },
    onSuccess: onClose,
  });
  const problem =
    failure ??
    (after.size > limits.assets
      ? `That would make ${formatCount(after.size)} assets, and an account can hold ${formatCount(limits.assets)}.`
      : undefined);

  const groupOfItems = (title: string, items: (PlannedAsset | Problem)[]) => ({
    title,
    aside: formatCount(items.length),
    items: items.map((item, index): Item => ({ ...item, id: `${title} ${index}` })),
  });
  const namesakes = plan
    .filter(({ hasNamesake }) => hasNamesake)
    .map(({ source, asset }) => ({
      row: source.row,
      message: `You already have a “${asset.name}” with another currency, institution or reference, or of which only one is a debt. Both will count.`,
    }));
  const groups = [
    groupOfItems('Please check', [...(outcome?.problems ?? []), ...namesakes]),
    ...Object.entries(statusNames).map(([status, title]) =>
      groupOfItems(
        title,
        plan.filter((planned) => planned.status === status),
      ),
    ),
    groupOfItems('Not counted', outcome?.skipped ?? []),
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
        options={assetGroups}
        nameOf={(group) => groupNames[group]}
        value={groupOf(item.asset)}
        onChange={(group) => choose({ groups: { ...choices.groups, [groupChoiceKey(item.source)]: group } })}
      />
    );

  const header = (
    <Column style={{ paddingBottom: 12 }}>
      {outcome?.question && (
        <Card fill="warnSoft">
          <Text>{outcome.question.text}</Text>
          {outcome.question.answers.map(({ label, choice }) => (
            <Button key={label} variant="outline" label={label} onPress={() => choose(choice)} />
          ))}
        </Card>
      )}
      {plan.length > 0 && (
        <Card>
          <Text variant="secondary">Your net worth after this import</Text>
          <Figure>{money(position.net, baseCurrency)}</Figure>
          <Text variant="secondary">
            Nothing is stored yet. Tap an asset to change its kind, or to mark it as a loan.
          </Text>
        </Card>
      )}
      <NoRateNotice assets={position.withoutRate} />
      {outcome && <ImportSettings outcome={outcome} choices={choices} choose={choose} />}
    </Column>
  );
  const footer = (
    <>
      <ErrorNote message={problem ?? (save.error ? messageOf(save.error) : undefined)} />
      {fraction !== null ? (
        <Line role="progressbar" aria-label="Reading the file" style={{ minHeight: 52 }}>
          <Text variant="secondary">{`Reading, ${Math.floor(fraction * 100)}%`}</Text>
          <Progress fraction={fraction} />
        </Line>
      ) : (
        changes.length > 0 &&
        !problem && (
          <Button
            label={`Import ${countOf(changes.length, 'asset')}`}
            busy={save.isPending}
            onPress={save.mutate}
          />
        )
      )}
      <Button variant="text" label="Choose another file" onPress={onClose} />
    </>
  );
  return (
    <Screen title="Before you import" back="/settings" width={720} scrolls={false} footer={footer}>
      <GroupedList header={header} groups={groups} renderRow={renderRow} />
    </Screen>
  );
}
