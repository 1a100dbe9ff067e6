import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';

import { api, errorMessage, json, reportIfFault } from '#api';
import { translate } from '#i18n';
import { PasskeyFailure, passkeys } from '#platform/passkeys';
import { deviceStore, startSession } from '#state';

/** Whether a passkey has worked on this device, in which case Sign-in leads with it. */
export const $hasUsedPasskey = deviceStore('hasUsedPasskey', { version: 1, initial: false });

export async function signInWithPasskey(): Promise<void> {
  const options = await json(api.auth.passkey.options.$post());
  const assertion = await passkeys.get(options as PublicKeyCredentialRequestOptionsJSON);
  await startSession(await json(api.auth.passkey.verify.$post({ json: assertion })));
  $hasUsedPasskey.set(true);
}

export async function addPasskey(): Promise<void> {
  const options = await json(api.me.passkeys.options.$post());
  const registration = await passkeys.create(options as PublicKeyCredentialCreationOptionsJSON);
  await api.me.passkeys.$post({ json: registration });
  $hasUsedPasskey.set(true);
}

/** Words for what either of the above threw, or nothing when the user backed out. */
export function passkeyErrorMessage(error: unknown): string | undefined {
  if (error instanceof PasskeyFailure) {
    return error.reason === 'cancelled' ? undefined : translate(`accounts.passkeyFailures.${error.reason}`);
  }
  reportIfFault(error);
  return errorMessage(error);
}
