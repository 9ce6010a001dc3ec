import type { Asset } from '@organizer/core/register/asset';
import { isStale } from '@organizer/core/register/upkeep';
import { countOf } from '@organizer/core/text/count';
import { useState } from 'react';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Progress } from '../../ui/progress';
import { goBack, Screen } from '../../ui/screen';
import { Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { asTypedAmount } from './asset-form';
import { detailOf } from './asset-groups';
import { byName } from './asset-link';
import { AmountField, useValueForm } from './value-form';

function Turn({ asset, done, total, onSkip }: { asset: Asset; done: number; total: number; onSkip(): void }) {
  const { edits } = useVault();
  const { hasTwoPanes } = useLayout();
  const detail = detailOf(asset);
  const form = useValueForm(asset);
  const submit = submitting(form, (valuation) => edits.saveAsset({}, valuation, asset.id));

  function keep() {
    form.setValue('amount', asTypedAmount(asset.current?.amount));
    void submit();
  }

  return (
    <FormScreen
      title={asset.name}
      back="/"
      action={<Button variant="text" label="Skip" onPress={onSkip} />}
      state={form.formState}
      submitLabel="Save and continue"
      onSubmit={submit}
      secondary={asset.current && <Button variant="outline" label="No change" onPress={keep} />}
      aboveTitle={
        <Line gap="md">
          <Text variant="secondary">{`${done + 1} of ${total}`}</Text>
          <Progress fraction={(done + 1) / total} />
        </Line>
      }
    >
      {detail ? <Text>{detail}</Text> : null}
      {/* On a phone the keyboard would rise for each value, and most take only a tap. */}
      <AmountField autoFocus={hasTwoPanes} asset={asset} form={form} onSubmit={submit} />
    </FormScreen>
  );
}

/** The stale values first, and then the rest if wanted. A saved value is today's, which is what moves the round on. */
export function UpdateRoundScreen() {
  const today = useToday();
  const [skipped, setSkipped] = useState<string[]>([]);
  const older = [...useSnapshot().register.assets.values()]
    .filter(
      ({ id, closedOn, current }) => !closedOn && (current?.date ?? '') < today && !skipped.includes(id),
    )
    .sort(byName);
  const stale = older.filter((asset) => isStale(asset, today));
  const [round, setRound] = useState({ isOfAll: false, size: stale.length });
  const waiting = round.isOfAll ? older : stale;
  const total = Math.max(round.size, waiting.length);
  const [next] = waiting;

  if (next)
    return (
      <Turn
        key={next.id}
        asset={next}
        done={total - waiting.length}
        total={total}
        onSkip={() => setSkipped([...skipped, next.id])}
      />
    );
  return (
    <Screen title="Update values" back="/">
      <EmptyState
        icon="confirmed"
        title={skipped.length > 0 ? 'That was the last one' : 'Everything is up to date'}
        text="The Overview will tell you when a value grows old."
        action={
          <>
            <Button label="Done" onPress={() => goBack('/')} />
            {older.length > 0 && (
              <Button
                variant="outline"
                label={`Go through ${countOf(older.length, 'recent value')}`}
                onPress={() => setRound({ isOfAll: true, size: older.length })}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
