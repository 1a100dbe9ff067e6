export { $isPasskeyOffered } from './passkeyOffer';

export const signInScreens = {
  signIn: () => import('./SignInScreen'),
  newUser: () => import('./NewUserScreen'),
  passkeyOffer: () => import('./PasskeyOfferScreen'),
};
