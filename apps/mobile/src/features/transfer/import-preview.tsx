import type { AssetGroup } from '@organizer/core/register/kinds';
import { countOf } from '@organizer/core/text/count';
import { type Observable, useObservable } from '../../data/observable';
import { useRates } from '../../data/rates';
import type { PickedFile } from '../../platform/types';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Column, Line } from '../../ui/stack';
import { Banner, ErrorNote } from '../../ui/status';
import { Figure, Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { NoRateNotice } from '../assets/notices';
import { useLeaveQuestion } from '../shell/use-leave-question';
import { useMoney } from '../shell/use-money';
import { ImportList } from './import-list';
import { ImportSettings } from './import-settings';
import { useImport } from './use-import';
import { useImportPlan } from './use-import-plan';

function Reading({ progress }: { progress: Observable<number> }) {
  const fraction = useObservable(progress);
  return (
    <Line role="progressbar" aria-label="Reading the file" style={{ minHeight: 52 }}>
      <Text variant="secondary">{`Reading, ${Math.floor(fraction * 100)}%`}</Text>
      <Progress fraction={fraction} />
    </Line>
  );
}

export function ImportPreview({ file, onClose }: { file: PickedFile; onClose(): void }) {
  const [{ baseCurrency }, money] = [useRates(), useMoney()];
  const { outcome, choices, choose, progress, failure } = useImport(file);
  const { plan, leftOut, leaveOut, changeCount, position, refusal, save, isSaving, saveFailure } =
    useImportPlan(outcome, file.name, onClose);
  const isCorrected = Object.keys({ ...choices.roles, ...choices.groups, ...leftOut }).length > 0;
  const leaveQuestion = useLeaveQuestion(isCorrected && !failure);

  function chooseGroup(key: string, group: AssetGroup | null) {
    leaveOut(key, !group);
    if (group) choose({ groups: { ...choices.groups, [key]: group } });
  }

  if (failure)
    return (
      <Screen title="Import" back="/settings">
        <Card>
          <Text variant="section">{`${file.name} cannot be imported`}</Text>
          <ErrorNote message={failure} />
        </Card>
        <Button label="Choose another file" onPress={onClose} />
      </Screen>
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
      {outcome && !outcome.question && plan.length === 0 && (
        <Banner
          icon="alert"
          tone="warn"
          lead="No asset could be read."
          text={outcome.problems[0]?.message ?? 'It needs a name and a value for each.'}
        />
      )}
      {plan.length > 0 && (
        <Card>
          <Text variant="secondary">Your net worth after this import</Text>
          <Figure>{money(position.net, baseCurrency)}</Figure>
          <Text variant="secondary">
            {plan.every(({ status }) => status === 'unchanged')
              ? 'You already have all of this, so there is nothing to import.'
              : 'Nothing is stored yet. Tap an asset to change its kind, mark it as a loan or leave it out.'}
          </Text>
        </Card>
      )}
      {plan.length > 0 && <NoRateNotice assets={position.withoutRate} />}
      {outcome && <ImportSettings outcome={outcome} choices={choices} choose={choose} />}
    </Column>
  );
  const footer = (
    <>
      <ErrorNote message={refusal ?? saveFailure} />
      {progress && <Reading progress={progress} />}
      {!progress && !refusal && changeCount > 0 && (
        <Button label={`Import ${countOf(changeCount, 'asset')}`} busy={isSaving} onPress={save} />
      )}
      <Button variant="text" label="Choose another file" onPress={onClose} />
    </>
  );
  return (
    <Screen title="Before you import" back="/settings" width={size.reading} scrolls={false} footer={footer}>
      <ImportList header={header} outcome={outcome} plan={plan} leftOut={leftOut} onChoose={chooseGroup} />
      {leaveQuestion}
    </Screen>
  );
}
