import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useRates } from '../../data/server-data';
import { useToday, useVault } from '../../data/use-vault';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormScreen } from '../shell/form-screen';
import { date } from '../shell/formats';
import { Missing } from '../shell/missing';
import { submitting } from '../shell/submit';
import { amountInput, dateInput, valueFormSchema } from './asset-form';
import { useRoutedAsset } from './asset-screen';
import { worthOf } from './worth';

export function ValueScreen() {
  const { edits } = useVault();
  const [asset, today, rates] = [useRoutedAsset(), useToday(), useRates()];
  const currency = asset?.current?.currency ?? rates.baseCurrency;
  const form = useForm({
    resolver: zodResolver(valueFormSchema(today)),
    defaultValues: { amount: '', currency, date: today, isLiability: asset?.isLiability ?? false },
  });
  if (!asset) return <Missing />;

  const submit = submitting(form, async (valuation) =>
    goBack(`/asset/${await edits.saveAsset({}, valuation, asset.id)}`),
  );
  return (
    <FormScreen
      title={asset.name}
      back={`/asset/${asset.id}`}
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      {asset.current && (
        <Text variant="secondary">{`Was ${worthOf(asset, rates).value} on ${date(asset.current.date)}`}</Text>
      )}
      <FormField
        control={form.control}
        name="amount"
        label={asset.isLiability ? 'What is owed now?' : 'What is it worth now?'}
        autoFocus
        trailing={<Text variant="secondary">{currency}</Text>}
        onSubmitEditing={submit}
        {...amountInput}
      />
      <FormField control={form.control} name="date" label="Valuation date" {...dateInput} />
    </FormScreen>
  );
}
