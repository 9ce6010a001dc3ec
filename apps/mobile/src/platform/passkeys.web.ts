import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import type { Passkeys } from './types';

export const passkeys: Passkeys | null = {
  workAt: (publicUrl) =>
    browserSupportsWebAuthn() && publicUrl === location.origin && !/^[\d.]+$|:/.test(location.hostname),
  create: (options) => startRegistration({ optionsJSON: options as never }).catch(() => null),
  prove: (options) => startAuthentication({ optionsJSON: options as never }).catch(() => null),
};
