import { zodResolver } from '@hookform/resolvers/zod';
import { ownRateSchema } from '@organizer/core/money/own-rates';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRates } from '../../data/rates';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { decimalMark } from '../../platform/locale';
import { toasts } from '../../platform/toasts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { Text } from '../../ui/text';
import { amountInput, asTypedAmount } from '../assets/asset-form';
import { date } from '../shell/formats';
import { submitting } from '../shell/submit';

const LIKE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const formSchema = z.object({
  price: z
    .string()
    .trim()
    .refine(
      (text) => text.includes(decimalMark) || !LIKE_THOUSANDS.test(text),
      `That mark could stand for thousands or for decimals. Leave it out, or use “${decimalMark}” for decimals.`,
    )
    .overwrite((text) => text.replace(',', '.').replace(/^\./, '0.'))
    .pipe(ownRateSchema.shape.price),
});

function OwnRate({ currency }: { currency: string }) {
  const [{ edits }, { baseCurrency, hasServedRate }, today] = [useVault(), useRates(), useToday()];
  const { ownRates } = useSnapshot().register.preferences;
  const own = ownRates[currency];
  const quotedIn = own?.quotedIn ?? (hasServedRate(baseCurrency) ? baseCurrency : 'USD');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { price: asTypedAmount(own?.price) },
  });
  const submit = submitting(form, async ({ price }) => {
    await edits.setPreferences({ ownRates: { ...ownRates, [currency]: { price, quotedIn, date: today } } });
    toasts.show(`${currency} now counts in your totals.`);
  });
  return (
    <Card>
      <FormField
        control={form.control}
        name="price"
        label={`One ${currency} in ${quotedIn}`}
        hint={own ? `Entered ${date(own.date)}` : 'With no marks between the thousands.'}
        onSubmitEditing={submit}
        {...amountInput}
      />
      <ErrorNote message={form.formState.errors.root?.message} />
      <Button variant="soft" label={`Save the rate of ${currency}`} onPress={submit} />
    </Card>
  );
}

export function OwnRatesScreen() {
  const [{ assets }, { baseCurrency, hasServedRate }] = [useSnapshot().register, useRates()];
  const held = new Set([
    baseCurrency,
    ...[...assets.values()].flatMap(({ current }) => current?.currency ?? []),
  ]);
  const lacking = [...held].filter((currency) => !hasServedRate(currency));
  return (
    <Screen title="Your own rates" back="/settings">
      {lacking.length === 0 ? (
        <EmptyState
          icon="confirmed"
          title="Each of your currencies has a rate"
          text="If you add one that has none, you can enter its rate here."
        />
      ) : (
        <Text color="muted">The server has no rate for these. Yours is used until it has one.</Text>
      )}
      {lacking.map((currency) => (
        <OwnRate key={currency} currency={currency} />
      ))}
    </Screen>
  );
}
