import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useToday, useVault } from '../../data/use-vault';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { submitting } from '../shell/submit';
import { pastDateSchema, typedDate } from './asset-form';
import { DateField } from './date-field';
import { useRoutedAsset } from './routed-asset';

export function CloseScreen() {
  const { edits } = useVault();
  const [asset, today] = [useRoutedAsset(), useToday()];
  const first = asset?.history[0]?.date ?? '';
  const closedOn = pastDateSchema(today).refine(
    (day) => day >= first || day === today,
    'This is before its first value, so its whole past would drop out of your net worth.',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ closedOn })),
    defaultValues: { closedOn: typedDate(today) },
  });
  if (!asset) return <Missing />;

  const submit = submitting(form, async (fields) =>
    goBack(`/asset/${await edits.saveAsset(fields, undefined, asset.id)}`),
  );
  return (
    <FormScreen
      title={`Close ${asset.name}`}
      back={`/asset/${asset.id}`}
      state={form.formState}
      submitLabel="Close it"
      onSubmit={submit}
    >
      <Text color="muted">
        From this day it no longer counts. Your net worth before then stays as it was. If the money went to
        another account, update that one too.
      </Text>
      <DateField control={form.control} name="closedOn" label="Closed on" />
    </FormScreen>
  );
}
