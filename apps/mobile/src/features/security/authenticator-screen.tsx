import { beginAuthenticator, confirmAuthenticator, removeAuthenticator } from '@organizer/core/api/security';
import { countOf } from '@organizer/core/text/count';
import { useForm } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { messageOf } from '../../data/http';
import { downloads } from '../../platform/downloads';
import { toasts } from '../../platform/toasts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { QrCode } from '../../ui/qr-code';
import { goBack, Screen } from '../../ui/screen';
import { Banner, ErrorNote, Note } from '../../ui/status';
import { Text } from '../../ui/text';
import { codeInput } from '../auth/auth-screen';
import { Loading } from '../handover/loading';
import { DangerButton } from '../shell/danger-button';
import { submitting } from '../shell/submit';
import { useSecurity, useSecurityChange } from './use-security';

const centered = { textAlign: 'center' } as const;

function RecoveryCodes({ codes }: { codes: string[] }) {
  const save = () =>
    downloads.share(
      new TextEncoder().encode(`Personal Asset Organizer recovery codes\r\n\r\n${codes.join('\r\n')}\r\n`),
      'Recovery codes.txt',
      'text/plain',
    );
  return (
    <>
      <Banner
        icon="warning"
        tone="warn"
        lead="Keep these on paper. You see them only now."
        text="Each works once in place of the app. Without the app and without them, nobody can let you back in."
      />
      <Card>
        <Text selectable testID="recovery-codes" style={centered}>
          {codes.join('\n')}
        </Text>
      </Card>
      <Button variant="outline" icon="download" label="Save them as a file" onPress={save} />
      <Button label="I have kept them" onPress={() => goBack('/security')} />
    </>
  );
}

function Pairing({
  secret,
  uri,
  confirm,
}: {
  secret: string;
  uri: string;
  confirm(body: { code: string }): Promise<unknown>;
}) {
  const form = useForm({ defaultValues: { code: '' } });
  const submit = submitting(form, confirm);
  return (
    <>
      <Text color="muted">
        Scan this with your authenticator app, or type the key into it. Then enter the code that it shows.
      </Text>
      <Card>
        <QrCode text={uri} label="The key as a QR code" />
        <Text selectable testID="secret" variant="label" style={centered}>
          {secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
      </Card>
      {Platform.OS !== 'web' && (
        <Button
          variant="outline"
          label="Open it on this phone"
          onPress={() => Linking.openURL(uri).catch(() => toasts.show('No authenticator app is installed.'))}
        />
      )}
      <FormField
        control={form.control}
        name="code"
        {...codeInput}
        autoFocus={false}
        onSubmitEditing={submit}
      />
      <ErrorNote message={form.formState.errors.root?.message} />
      <Button label="Turn it on" busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

function Steps() {
  const query = useSecurity();
  const [begin, confirm, remove] = [
    useSecurityChange(beginAuthenticator),
    useSecurityChange(confirmAuthenticator),
    useSecurityChange(removeAuthenticator),
  ];
  if (confirm.data) return <RecoveryCodes codes={confirm.data.recoveryCodes} />;
  if (begin.data) return <Pairing {...begin.data} confirm={(body) => confirm.mutateAsync({ body })} />;
  if (!query.data) return <Loading query={query} />;
  const { authenticator } = query.data;
  return authenticator ? (
    <>
      <Note
        icon="confirmed"
        tone="accent"
        text={`It is on, with ${countOf(authenticator.recoveryCodesLeft, 'recovery code')} left.`}
      />
      <Text color="muted">For a new phone or new recovery codes, turn it off and on again.</Text>
      <DangerButton
        label="Turn it off"
        title="Turn the authenticator app off?"
        text="Your password or your mailbox alone will then be enough to sign in."
        confirmLabel="Turn off"
        action={() => remove.mutateAsync(undefined)}
      />
    </>
  ) : (
    <>
      <Text color="muted">
        With it, neither your password nor your mailbox alone is enough to sign in. The button in a warning
        e-mail still works without it.
      </Text>
      {begin.error && <ErrorNote message={messageOf(begin.error)} />}
      <Button
        label="Set it up"
        busy={begin.isPending}
        busyLabel="One moment…"
        onPress={() => begin.mutate(undefined)}
      />
    </>
  );
}

export const AuthenticatorScreen = () => (
  <Screen title="Authenticator app" back="/security">
    <Steps />
  </Screen>
);
