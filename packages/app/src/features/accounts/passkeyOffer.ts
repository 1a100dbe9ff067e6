import { atom } from 'nanostores';

/** Set by a sign-in with a code, on a device that could keep a passkey. */
export const $isPasskeyOffered = atom(false);
