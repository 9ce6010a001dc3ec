import { zodResolver } from '@hookform/resolvers/zod';
import { getAccount } from '@organizer/core/api/account';
import { getPlan, putSecondAddress, removeSecondAddress } from '@organizer/core/api/plan';
import { useForm } from 'react-hook-form';
import { useHandoverChange, useServerData } from '../../data/server-data';
import { toasts } from '../../platform/toasts';
import { Rows } from '../../ui/card';
import { emailInput, FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { DangerButton } from '../shell/danger-button';
import { FormScreen } from '../shell/form-screen';
import { submitting } from '../shell/submit';
import { NotificationSwitch } from './notifications';

export function WarningsScreen() {
  const [account, second] = [useServerData(getAccount).data, useServerData(getPlan).data?.secondAddress];
  const [save, remove] = [useHandoverChange(putSecondAddress), useHandoverChange(removeSecondAddress)];
  const form = useForm({ resolver: zodResolver(putSecondAddress.schema.body), defaultValues: { email: '' } });
  const submit = submitting(form, async (body) => {
    await save.mutateAsync({ body });
    toasts.show('Please confirm it from the e-mail that we sent.');
  });

  return (
    <FormScreen
      title="Where we warn you"
      back="/handover"
      state={form.formState}
      submitLabel="Send a confirmation"
      onSubmit={submit}
    >
      <Text color="muted">
        Before anything is released we write to you four times. A second address means that a lost mailbox or
        a spam filter cannot hide that from you.
      </Text>
      <Rows>
        {account && <Row title={account.email} detail="You sign in with this one" />}
        {second && (
          <Row
            title={second.email}
            note={
              second.isVerified
                ? { icon: 'confirmed', tone: 'accent', text: 'Confirmed' }
                : { icon: 'waiting', tone: 'warn', text: 'Gets nothing until you confirm it' }
            }
          />
        )}
      </Rows>
      <NotificationSwitch />
      <FormField
        control={form.control}
        name="email"
        label={second ? 'Another second address' : 'Second address'}
        onSubmitEditing={submit}
        {...emailInput}
      />
      {second && (
        <DangerButton
          icon="remove"
          label="Remove the second address"
          title="Remove the second address?"
          text={`Warnings will no longer go to ${second.email}.`}
          confirmLabel="Remove"
          action={() => remove.mutateAsync(undefined)}
        />
      )}
    </FormScreen>
  );
}
