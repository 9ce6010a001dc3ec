import { getAccount } from '@organizer/core/api/account';
import type { AnswerOf } from '@organizer/core/api/endpoint';
import {
  addPasskey,
  beginPasskey,
  type getSecurity,
  removePasskey,
  signOutDevice,
} from '@organizer/core/api/security';
import { countOf } from '@organizer/core/text/count';
import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../../data/http';
import { useServerData } from '../../data/server-data';
import { api } from '../../data/session';
import { useServerInfo } from '../../data/use-server-info';
import { toasts } from '../../platform/toasts';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ErrorNote } from '../../ui/status';
import { Loading } from '../handover/loading';
import { dateOfInstant } from '../shell/formats';
import { LinkRow } from '../shell/link-row';
import { useSecurity, useSecurityChange } from './use-security';

type Security = AnswerOf<typeof getSecurity>;

function Passkeys({ stored }: { stored: Security['passkeys'] }) {
  const passkeys = useServerInfo()?.passkeys;
  const [store, remove] = [useSecurityChange(addPasskey), useSecurityChange(removePasskey)];
  const add = useMutation({
    async mutationFn() {
      const credential = await passkeys?.create((await api(beginPasskey)).options);
      if (credential) await store.mutateAsync({ body: { credential } });
      else toasts.show('No passkey was added.');
    },
  });
  if (!passkeys && stored.length === 0) return null;
  const error = add.error ?? remove.error;
  return (
    <Section
      title="Passkeys"
      aside={
        passkeys && (
          <Button
            variant="text"
            label="Add a passkey"
            busy={add.isPending}
            busyLabel="One moment…"
            onPress={add.mutate}
          />
        )
      }
    >
      <Rows>
        {stored.length === 0 && (
          <Row title="None yet" detail="Sign in with your face, fingerprint or screen lock, in a browser." />
        )}
        {stored.map(({ id, name, createdAt }) => (
          <Row
            key={id}
            title={name}
            detail={`Added ${dateOfInstant(createdAt)}`}
            trailing={
              <Button variant="text" label="Remove" onPress={() => remove.mutate({ params: { id } })} />
            }
          />
        ))}
      </Rows>
      {error && <ErrorNote message={messageOf(error)} />}
    </Section>
  );
}

function Devices({ devices }: Pick<Security, 'devices'>) {
  const { mutate, error } = useSecurityChange(signOutDevice);
  return (
    <Section title="Signed-in devices">
      <Rows>
        {devices.map(({ id, name, lastSeenAt, isThisOne }) => (
          <Row
            key={id}
            title={name}
            detail={isThisOne ? 'This device' : `Last used ${dateOfInstant(lastSeenAt)}`}
            trailing={
              !isThisOne && (
                <Button variant="text" label="Sign it out" onPress={() => mutate({ params: { id } })} />
              )
            }
          />
        ))}
      </Rows>
      {error && <ErrorNote message={messageOf(error)} />}
    </Section>
  );
}

export function SecurityScreen() {
  const query = useSecurity();
  const { data } = query;
  const email = useServerData(getAccount).data?.email;
  return (
    <Screen title="Sign-in and security" back="/settings">
      {data ? (
        <>
          <Rows>
            <LinkRow icon="lock" to="/security/password" title="Change password" />
            <LinkRow icon="mail" to="/security/address" title="Change e-mail address" detail={email} />
            <LinkRow
              icon="device"
              to="/security/authenticator"
              title="Authenticator app"
              detail={
                data.authenticator
                  ? `On, with ${countOf(data.authenticator.recoveryCodesLeft, 'recovery code')} left`
                  : 'Off'
              }
            />
          </Rows>
          <Passkeys stored={data.passkeys} />
          <Devices devices={data.devices} />
        </>
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}
