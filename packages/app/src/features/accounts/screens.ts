import { atom } from 'nanostores';

/** Set by a sign-in with a code, on a device that could keep a passkey. */
export const $isPasskeyOffered = atom(false);

export const signInScreens = {
  signIn: async () => (await import('./SignInScreen')).SignInScreen,
  newUser: async () => (await import('./NewUserScreen')).NewUserScreen,
  passkeyOffer: async () => (await import('./PasskeyOfferScreen')).PasskeyOfferScreen,
};
