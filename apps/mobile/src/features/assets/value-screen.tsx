import type { Asset } from '@organizer/core/register/asset';
import { useLocalSearchParams } from 'expo-router';
import { useVault } from '../../data/use-vault';
import { goBack } from '../../ui/screen';
import { DangerButton } from '../shell/danger-button';
import { FormScreen } from '../shell/form-screen';
import { Missing } from '../shell/missing';
import { submitting } from '../shell/submit';
import { DateField } from './date-field';
import { useRoutedAsset } from './routed-asset';
import { AmountField, useValueForm } from './value-form';

function ValueForm({ asset }: { asset: Asset }) {
  const { edits } = useVault();
  const { point: pointId } = useLocalSearchParams();
  const point = asset.history.find(({ id }) => id === pointId);
  const form = useValueForm(asset, point);
  const leave = () => goBack(`/asset/${asset.id}`);
  const submit = submitting(form, (valuation) =>
    edits.saveAsset({}, { ...valuation, id: point?.id }, asset.id).then(leave),
  );

  return (
    <FormScreen
      title={asset.name}
      back={`/asset/${asset.id}`}
      state={form.formState}
      submitLabel="Save"
      onSubmit={submit}
    >
      <AmountField asset={asset} form={form} label={point && 'Correct this value'} onSubmit={submit} />
      <DateField control={form.control} name="date" label="Valuation date" />
      {point && asset.history.length > 1 && (
        <DangerButton
          icon="remove"
          label="Remove this value"
          title="Remove this value?"
          text="The rest of the history stays."
          confirmLabel="Remove"
          action={() => edits.removePoint(asset.id, point.id).then(leave)}
        />
      )}
    </FormScreen>
  );
}

export function ValueScreen() {
  const asset = useRoutedAsset();
  return asset ? <ValueForm asset={asset} /> : <Missing />;
}
