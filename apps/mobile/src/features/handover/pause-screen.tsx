import { zodResolver } from '@hookform/resolvers/zod';
import { putPlan } from '@organizer/core/api/plan';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useHandoverChange } from '../../data/server-data';
import { useToday } from '../../data/use-vault';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { optionalDateSchema } from '../assets/asset-form';
import { DateField } from '../assets/date-field';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';

export function PauseScreen() {
  const { mutateAsync } = useHandoverChange(putPlan);
  const form = useForm({
    resolver: zodResolver(z.object({ pausedUntil: optionalDateSchema(useToday()) })),
    defaultValues: { pausedUntil: '' },
  });
  const submit = submitting(form, ({ pausedUntil }) =>
    mutateAsync({ body: { status: 'paused', pausedUntil } }).then(() => goBack('/handover')),
  );
  return (
    <FormScreen
      title="Pause the handover"
      back="/handover"
      state={form.formState}
      submitLabel="Pause"
      onSubmit={submit}
    >
      <Text color="muted">
        Your contacts receive nothing while it is paused, whatever happens to you. With a date it starts again
        by itself, which is the safer choice for a long journey.
      </Text>
      <DateField control={form.control} name="pausedUntil" label="Until (optional)" />
    </FormScreen>
  );
}
