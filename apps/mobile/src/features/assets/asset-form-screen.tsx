import { zodResolver } from '@hookform/resolvers/zod';
import { assetKinds, groupNames } from '@organizer/core/register/kinds';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { Rows } from '../../ui/card';
import { ChipField } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SwitchRow } from '../../ui/toggles';
import { space } from '../../ui/tokens';
import { Recipients } from '../handover/recipients';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { changedFields, submitting } from '../shell/submit';
import { useAmountMask } from '../shell/use-money';
import {
  amountInput,
  assetFormSchema,
  assetFormValues,
  latestDateOf,
  ownInsuredCurrency,
} from './asset-form';
import { AssetLink } from './asset-link';
import { CurrencyField } from './currency-field';
import { DateField } from './date-field';
import { useRoutedAsset } from './routed-asset';

const heading = (title: string) => (
  <Text role="heading" aria-level={2} variant="heading" style={{ marginTop: space.lg }}>
    {title}
  </Text>
);

export function AssetFormScreen() {
  const { edits } = useVault();
  const { id } = useLocalSearchParams();
  const today = useToday();
  const { assets, preferences } = useSnapshot().register;
  // As it was when the form opened: only what the owner changes from that is saved.
  const [asset] = useState(useRoutedAsset());
  const mask = useAmountMask();
  const form = useForm({
    resolver: zodResolver(assetFormSchema(latestDateOf(asset, today), asset)),
    defaultValues: assetFormValues(asset, preferences.baseCurrency, today),
  });
  const { control } = form;
  const [kind, isLiability, securedOn] = form.watch(['kind', 'isLiability', 'securedOn']);
  const securities = [...assets.values()].filter((other) => !other.isLiability && other.id !== asset?.id);

  const submit = submitting(form, async ({ fields, valuation }) => {
    if (!asset) return router.replace(`/asset/${await edits.saveAsset(fields, valuation)}`);
    const { current } = asset;
    const isRevalued = !current || Object.keys(changedFields(current, valuation)).length > 0;
    // Only a later date makes a new point. An earlier one would leave the old value standing as the current one.
    const point = { ...valuation, id: current && valuation.date <= current.date ? current.id : undefined };
    await edits.saveAsset(changedFields(asset, fields), isRevalued ? point : undefined, asset.id);
    goBack(`/asset/${asset.id}`);
  });
  if (id && !asset) return <Missing />;

  return (
    <FormScreen
      title={asset ? `Edit ${asset.name}` : 'Add an asset'}
      back="/assets"
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <ChipField
        label="Kind"
        options={assetKinds}
        nameOf={(option) => groupNames[option]}
        value={kind}
        onChange={(option) => form.setValue('kind', option, { shouldDirty: true })}
      />
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="amount"
        label={isLiability ? 'Amount owed' : 'Current value'}
        hint={
          asset?.current
            ? 'A change corrects this value. With a later date below, it is a new one.'
            : undefined
        }
        mask={mask}
        {...amountInput}
      />
      <CurrencyField control={control} name="currency" label="Currency" />
      <Rows>
        <SwitchRow
          title="This is a loan or debt"
          detail="It is taken off your net worth"
          value={isLiability}
          onChange={(isOn) => form.setValue('isLiability', isOn, { shouldDirty: true })}
        />
      </Rows>
      {isLiability && (
        <AssetLink
          label="Secured on"
          assets={securities}
          value={securedOn}
          onChange={(other) => form.setValue('securedOn', other, { shouldDirty: true })}
        />
      )}
      <DateField control={control} name="date" label="Valuation date" />
      <FormField
        control={control}
        name="sharePercent"
        label="Your share, in percent"
        hint="If you share it, enter the whole value above."
        {...amountInput}
      />
      {heading('Details')}
      <FormField control={control} name="institution" label="Institution (optional)" />
      <FormField
        control={control}
        name="referenceLast4"
        label="Reference (optional)"
        hint="Only the last four characters are kept."
        autoCorrect={false}
        autoComplete="off"
      />
      {/* A field that holds something stays in view, so that it can never be shared unseen. */}
      {(kind === 'insurance' ||
        form.getValues(['insured', 'policyEndDate', 'beneficiaryNote']).some(Boolean)) && (
        <>
          <FormField
            control={control}
            name="insured"
            label="Insured amount (optional)"
            mask={mask}
            trailing={<Text variant="secondary">{ownInsuredCurrency(asset)}</Text>}
            {...amountInput}
          />
          <DateField control={control} name="policyEndDate" label="Policy end date (optional)" />
          <FormField control={control} name="beneficiaryNote" label="Beneficiary note (optional)" multiline />
        </>
      )}
      {(kind === 'property' || form.getValues('locationText') !== '') && (
        <FormField control={control} name="locationText" label="Location (optional)" />
      )}
      <FormField control={control} name="notes" label="Notes (optional)" multiline />
      {heading('For your contact')}
      <FormField control={control} name="whoToCall" label="Who to call (optional)" />
      <FormField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        hint="Shown only to a contact who gets this asset with your notes."
        multiline
      />
      <Recipients asset={{ id: '', closedOn: null, ...asset, kind, isLiability }} />
    </FormScreen>
  );
}
