import { zodResolver } from '@hookform/resolvers/zod';
import { magnitude, toDecimal } from '@organizer/core/money/decimal';
import { readTypedAmount } from '@organizer/core/money/typed-amount';
import { type Asset, isOwnedWhole, signedAmount, type ValuePoint } from '@organizer/core/register/asset';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSnapshot, useToday } from '../../data/use-vault';
import { decimalMark } from '../../platform/locale';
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

/** Follows the typing, so that a slipped digit stands out before it is saved. */
function Change({ from, form }: { from: ValuePoint; form: Props['form'] }) {
  const money = useMoney();
  const typed = readTypedAmount(
    useWatch({ control: form.control, name: 'amount' }),
    from.currency,
    decimalMark,
  );
  const change = 'amount' in typed ? toDecimal(typed.amount) - toDecimal(from.amount) : 0n;
  if (change === 0n) return null;
  return (
    <Text variant="secondary">{`${money(magnitude(change), from.currency)} ${change > 0n ? 'more' : 'less'} than the latest`}</Text>
  );
}

const LARGE = { fontSize: 22, fontWeight: '600' } as const;

interface Props {
  asset: Asset;
  form: ReturnType<typeof useValueForm>;
  isCorrection?: boolean;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function AmountField({ asset, form, isCorrection, autoFocus, onSubmit }: Props) {
  const [money, mask] = [useMoney(), useAmountMask()];
  const { current } = asset;
  const question = asset.isLiability ? 'What is owed now?' : 'What is it worth now?';
  return (
    <>
      {current && (
        <Text variant="secondary">{`Latest: ${money(signedAmount(asset, current.amount), current.currency)} on ${date(current.date)}`}</Text>
      )}
      <FormField
        control={form.control}
        name="amount"
        label={isCorrection ? 'Correct this value' : question}
        hint={isOwnedWhole(asset) ? undefined : 'Enter the whole, not just your share.'}
        trailing={<Text variant="secondary">{form.getValues('currency')}</Text>}
        mask={mask}
        style={LARGE}
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
        {...amountInput}
      />
      {current && !isCorrection && <Change from={current} form={form} />}
    </>
  );
}
