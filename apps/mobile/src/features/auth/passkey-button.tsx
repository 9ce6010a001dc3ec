import { beginPasskeySignIn, signInWithPasskey } from '@organizer/core/api/security';
import { api, beginSession } from '../../data/session';
import { useServerInfo } from '../../data/use-server-info';
import { Button } from '../../ui/button';
import { signInMessageOf } from './auth-screen';

export function PasskeyButton({ onFailure }: { onFailure(message: string): void }) {
  const passkeys = useServerInfo()?.passkeys;
  if (!passkeys) return null;

  async function signIn() {
    const credential = await passkeys?.prove((await api(beginPasskeySignIn)).options);
    if (credential) await beginSession(await api(signInWithPasskey, { body: { credential } }));
    else onFailure('No passkey was used. Try again, or use your password.');
  }
  return (
    <Button
      variant="outline"
      icon="logo"
      label="Use a passkey"
      onPress={() => signIn().catch((error) => onFailure(signInMessageOf(error)))}
    />
  );
}
