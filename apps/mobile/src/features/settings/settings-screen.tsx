import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccount, getAccount } from '@organizer/core/api/account';
import { countOf } from '@organizer/core/text/count';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServerData } from '../../data/server-data';
import { api } from '../../data/session';
import { useSnapshot, useVault } from '../../data/use-vault';
import { toasts } from '../../platform/toasts';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { Field } from '../../ui/field';
import { emailInput } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { Text } from '../../ui/text';
import { typedCurrencySchema } from '../assets/asset-form';
import { CurrencyField } from '../assets/currency-field';
import { DangerButton } from '../shell/danger-button';
import { LinkRow } from '../shell/link-row';
import { submitting } from '../shell/submit';
import { Synced } from '../shell/synced';
import { TransferRows } from '../transfer/transfer-rows';
import { DeviceSwitches } from './device-switches';

function BaseCurrency() {
  const { edits } = useVault();
  const form = useForm({
    resolver: zodResolver(z.object({ baseCurrency: typedCurrencySchema })),
    values: { baseCurrency: useSnapshot().register.preferences.baseCurrency },
  });
  const { isDirty, errors } = form.formState;
  const submit = submitting(form, async (preferences) => {
    await edits.setPreferences(preferences);
    toasts.show(`Totals are now in ${preferences.baseCurrency}.`);
  });
  return (
    <Card>
      <CurrencyField
        control={form.control}
        name="baseCurrency"
        label="Base currency"
        hint="Totals are converted to this."
        onSubmitEditing={submit}
      />
      {isDirty && <Button variant="soft" label="Save" onPress={submit} />}
      <ErrorNote message={errors.root?.message} />
    </Card>
  );
}

export function SettingsScreen() {
  const { signOut } = useVault();
  const { changes, uploads } = useSnapshot();
  const account = useServerData(getAccount).data;
  const [email, setEmail] = useState('');
  const unsent = changes.size + uploads.size;
  const signOutText =
    unsent > 0
      ? `${countOf(unsent, 'change')} on this device never reached the server, and will be lost.`
      : 'Your data is removed from this device, and stays in your account. Your handover goes on.';

  return (
    <Screen title="Settings">
      <Rows>
        {account && (
          <Row leading={<Avatar name={account.name} />} title={account.name} detail={account.email} />
        )}
        <LinkRow
          icon="shield"
          to="/security"
          title="Sign-in and security"
          detail="Password, second factor and devices"
        />
      </Rows>
      <Synced>
        <BaseCurrency />
      </Synced>
      <DeviceSwitches />
      <TransferRows />
      <Section title="How your data is kept">
        <Card>
          <Text variant="secondary">
            Everything is encrypted where the server stores it. The server holds the key, because it must be
            able to hand your choices to someone who has no account. Whoever runs the server could therefore
            read your data.
          </Text>
        </Card>
      </Section>
      <DangerButton
        label="Sign out"
        title="Sign out of this device?"
        text={signOutText}
        confirmLabel="Sign out"
        action={signOut}
      />
      <DangerButton
        icon="remove"
        label="Delete account"
        title="Delete your account?"
        text="Every asset, document and contact is removed for good, and your handover is canceled."
        confirmLabel="Delete everything"
        action={() => api(deleteAccount, { body: { email } }).then(signOut)}
      >
        <Field label="Type your e-mail to confirm" value={email} onChangeText={setEmail} {...emailInput} />
      </DangerButton>
    </Screen>
  );
}
