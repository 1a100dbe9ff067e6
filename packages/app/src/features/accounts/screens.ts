export { $isPasskeyOffered } from './passkeyOffer';

export const signInScreens = {
  signIn: async () => (await import('./SignInScreen')).SignInScreen,
  newUser: async () => (await import('./NewUserScreen')).NewUserScreen,
  passkeyOffer: async () => (await import('./PasskeyOfferScreen')).PasskeyOfferScreen,
};
