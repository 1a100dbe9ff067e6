import type { PasskeyFailureReason } from './failure';
import type { Passkeys } from './types';

import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';

import { PasskeyFailure } from './failure';

// For privacy a browser gives the same error for "cancelled" and "has no passkey".
const REASONS: Record<string, PasskeyFailureReason> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'already_on_device',
  NotSupportedError: 'unsupported',
  ConstraintError: 'unsupported',
};

function fail(error: Error): never {
  throw new PasskeyFailure(REASONS[error.name] ?? 'failed', error);
}

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: (optionsJSON) => startRegistration({ optionsJSON }).catch(fail),
  get: (optionsJSON) => startAuthentication({ optionsJSON }).catch(fail),
};
