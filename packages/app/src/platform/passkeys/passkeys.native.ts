import type { PasskeyError } from 'react-native-passkey';
import type { PasskeyFailureReason } from './failure';
import type { Passkeys } from './types';

import { Passkey } from 'react-native-passkey';

import { serverUrl } from '../settings';
import { PasskeyFailure } from './failure';

const REASONS: Record<string, PasskeyFailureReason> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'none_on_device',
  CredentialAlreadyExists: 'already_on_device',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

function fail(error: PasskeyError): never {
  throw new PasskeyFailure(REASONS[error.error] ?? 'failed', error);
}

/** WebAuthn lets the options leave this out, to mean the host of the page. An app has no page. */
function relyingParty(id: string | undefined): string {
  return id ?? new URL(serverUrl).hostname;
}

function descriptors(credentials: { id: string }[] = []): { id: string; type: 'public-key' }[] {
  return credentials.map(({ id }) => ({ id, type: 'public-key' }));
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),

  async create({ rp, excludeCredentials, extensions, ...options }) {
    const { id, response } = await Passkey.create({
      ...options,
      rp: { ...rp, id: relyingParty(rp.id) },
      excludeCredentials: descriptors(excludeCredentials),
    }).catch(fail);
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  },

  async get({ rpId, allowCredentials, extensions, ...options }) {
    const { id, response } = await Passkey.get({
      ...options,
      rpId: relyingParty(rpId),
      allowCredentials: descriptors(allowCredentials),
    }).catch(fail);
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  },
};
