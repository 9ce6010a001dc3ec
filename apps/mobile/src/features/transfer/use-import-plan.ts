import type { Outcome } from '@organizer/core/import/outcome';
import { planImport } from '@organizer/core/import/plan';
import { limits } from '@organizer/core/limits';
import { positionOf } from '@organizer/core/register/position';
import { formatCount } from '@organizer/core/text/count';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { messageOf } from '../../data/http';
import { useRates } from '../../data/rates';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { type ImportRecord, LAST_IMPORT } from './last-import';

/** What the file would do to the owner's assets, and the way to do it. */
export function useImportPlan(outcome: Outcome | undefined, fileName: string, onSaved: () => void) {
  const [{ edits }, { register }, { convert }, today] = [useVault(), useSnapshot(), useRates(), useToday()];
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const saving = useMutation({
    mutationFn: ({ store }: { before: typeof register.assets; store(): Promise<unknown> }) => store(),
    onSuccess: onSaved,
  });
  // Or the plan would be made again, against its own result, just before the screen closes.
  const assets = (!saving.isError && saving.variables?.before) || register.assets;

  const plan = useMemo(
    () => (outcome ? planImport(outcome.assets, [...assets.values()], randomUUID) : []),
    [outcome, assets],
  );
  const changes = useMemo(
    () => plan.filter(({ status, source }) => status !== 'unchanged' && !leftOut[source.key]),
    [plan, leftOut],
  );
  const after = useMemo(
    () => new Map([...assets, ...changes.map(({ asset }) => [asset.id, asset] as const)]),
    [assets, changes],
  );
  const position = useMemo(() => positionOf(after.values(), convert), [after, convert]);

  function store() {
    const record: ImportRecord = { fileName, date: today, undo: changes.map(({ undo }) => undo) };
    return edits.editAssets(
      changes.map(({ edit }) => edit),
      [[LAST_IMPORT, record]],
    );
  }
  return {
    plan,
    leftOut,
    leaveOut: (key: string, isLeftOut: boolean) => setLeftOut({ ...leftOut, [key]: isLeftOut }),
    changeCount: changes.length,
    position,
    refusal:
      after.size > limits.assets
        ? `That would make ${formatCount(after.size)} assets, and an account can hold ${formatCount(limits.assets)}.`
        : undefined,
    save: () => saving.mutate({ before: assets, store }),
    isSaving: saving.isPending,
    saveFailure: saving.error ? messageOf(saving.error) : undefined,
  };
}
