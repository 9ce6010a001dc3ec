import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, isOwnedWhole, signedAmount, type ValuePoint } from '@organizer/core/register/asset';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useSnapshot, useToday } from '../../data/use-vault';
import { FormField } from '../../ui/form-field';
import { Text } from '../../ui/text';
import { date } from '../shell/formats';
import { useAmountMask, useMoney } from '../shell/use-money';
import { amountInput, asTypedAmount, latestDateOf, typedDate, valueFormSchema } from './asset-form';

/** For a new value today, or with `point` for correcting that one. */
export function useValueForm(asset: Asset, point?: ValuePoint) {
  const today = latestDateOf(asset, useToday());
  const stored = point ?? asset.current;
  const { baseCurrency } = useSnapshot().register.preferences;
  const currency = stored?.currency ?? baseCurrency;
  return useForm({
    resolver: useMemo(() => zodResolver(valueFormSchema(today, stored)), [today, stored]),
    defaultValues: {
      amount: asTypedAmount(point?.amount),
      currency,
      date: typedDate(point?.date ?? today),
      isLiability: asset.isLiability,
    },
  });
}

const LARGE = { fontSize: 22, fontWeight: '600' } as const;

interface Props {
  asset: Asset;
  form: ReturnType<typeof useValueForm>;
  label?: string;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function AmountField({
  asset,
  form,
  label = asset.isLiability ? 'What is owed now?' : 'What is it worth now?',
  autoFocus,
  onSubmit,
}: Props) {
  const [money, mask] = [useMoney(), useAmountMask()];
  const { current } = asset;
  return (
    <>
      {current && (
        <Text variant="secondary">{`Latest: ${money(signedAmount(asset, current.amount), current.currency)} on ${date(current.date)}`}</Text>
      )}
      <FormField
        control={form.control}
        name="amount"
        label={label}
        hint={isOwnedWhole(asset) ? undefined : 'Enter the whole, not just your share.'}
        trailing={<Text variant="secondary">{form.getValues('currency')}</Text>}
        mask={mask}
        style={LARGE}
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
        {...amountInput}
      />
    </>
  );
}
