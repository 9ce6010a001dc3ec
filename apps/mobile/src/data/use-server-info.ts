import { getServerInfo } from '@organizer/core/api/auth';
import type { AnswerOf } from '@organizer/core/api/endpoint';
import { useDeferredValue, useEffect, useState } from 'react';
import { passkeys } from '../platform/passkeys';
import { useObservable } from './observable';
import { serverUrl } from './server-address';
import { api } from './session';

/** Needs no sign-in. Undefined until the server has answered. */
export function useServerInfo() {
  const [info, setInfo] = useState<AnswerOf<typeof getServerInfo>>();
  // Deferred, so that the sign-in form is drawn before the request is made.
  const url = useDeferredValue(useObservable(serverUrl), '');
  useEffect(() => void (url && api(getServerInfo).then(setInfo, () => setInfo(undefined))), [url]);
  return info && { ...info, passkeys: passkeys?.workAt(info.publicUrl) ? passkeys : null };
}
