import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import type { Passkey } from '@tarazu/domain/accounts';
import type { Query } from '#api';

import { api, invalidate, json, useApiQuery, write } from '#api';
import { passkeys } from '#platform/passkeys';
import { deviceStore, startSession, STORED_FLAG } from '#state';
import { SECURITY_KEY } from './accounts';

const PASSKEYS_KEY = [...SECURITY_KEY, 'passkeys'];

/** Whether a passkey has worked on this device, in which case Sign-in leads with it. */
export const $hasUsedPasskey = deviceStore('hasUsedPasskey', STORED_FLAG);

export function usePasskeys(): Query<{ items: Passkey[] }> {
  return useApiQuery(PASSKEYS_KEY, api.me.passkeys.$get, {});
}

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
  await invalidate(PASSKEYS_KEY);
}

export const removePasskey = write([PASSKEYS_KEY], (id: string) => api.me.passkeys[':id'].$delete({ param: { id } }));
