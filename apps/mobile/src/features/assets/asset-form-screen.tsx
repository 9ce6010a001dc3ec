import { zodResolver } from '@hookform/resolvers/zod';
import { assetKinds, groupNames } from '@organizer/core/register/kinds';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSnapshot, useToday, useVault } from '../../data/use-vault';
import { Rows } from '../../ui/card';
import { ChipField } from '../../ui/choices';
import { FormField } from '../../ui/form-field';
import { goBack } from '../../ui/screen';
import { Line } from '../../ui/stack';
import { SwitchRow } from '../../ui/toggles';
import { Recipients } from '../handover/recipients';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { changedFields, submitting } from '../shell/submit';
import { amountInput, assetFormSchema, assetFormValues, currencyInput, dateInput } from './asset-form';
import { useRoutedAsset } from './asset-screen';

export function AssetFormScreen() {
  const { edits } = useVault();
  const { id } = useLocalSearchParams();
  const today = useToday();
  const { baseCurrency } = useSnapshot().register.preferences;
  // As it was when the form opened: only what the owner changes from that is saved.
  const [asset] = useState(useRoutedAsset());
  const form = useForm({
    resolver: zodResolver(assetFormSchema(today)),
    defaultValues: assetFormValues(asset, baseCurrency, today),
  });
  const { control } = form;
  const [kind, isLiability] = form.watch(['kind', 'isLiability']);

  const submit = submitting(form, async ({ fields, valuation }) => {
    if (!asset) return router.replace(`/asset/${await edits.saveAsset(fields, valuation)}`);
    const { current } = asset;
    const isRevalued = !current || Object.keys(changedFields(current, valuation)).length > 0;
    // On the same date it is a correction; on another it is a new point in the history.
    const point = { ...valuation, id: current?.date === valuation.date ? current.id : undefined };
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
      <Line style={{ alignItems: 'flex-start' }}>
        <View style={{ flex: 2 }}>
          <FormField
            control={control}
            name="amount"
            label={isLiability ? 'Amount owed' : 'Current value'}
            {...amountInput}
          />
        </View>
        <View style={{ flex: 1 }}>
          <FormField control={control} name="currency" label="Currency" {...currencyInput} />
        </View>
      </Line>
      <Rows>
        <SwitchRow
          title="This is a loan or debt"
          detail="It is taken off your net worth"
          value={isLiability}
          onChange={(isOn) => form.setValue('isLiability', isOn, { shouldDirty: true })}
        />
      </Rows>
      <FormField control={control} name="date" label="Valuation date" {...dateInput} />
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
          <FormField control={control} name="insured" label="Insured amount (optional)" {...amountInput} />
          <FormField
            control={control}
            name="policyEndDate"
            label="Policy end date (optional)"
            {...dateInput}
          />
          <FormField control={control} name="beneficiaryNote" label="Beneficiary note (optional)" multiline />
        </>
      )}
      {(kind === 'property' || form.getValues('locationText') !== '') && (
        <FormField control={control} name="locationText" label="Location (optional)" />
      )}
      <FormField control={control} name="notes" label="Notes (optional)" multiline />
      <Recipients asset={{ id: asset?.id ?? '', kind, isLiability }} />
    </FormScreen>
  );
}
