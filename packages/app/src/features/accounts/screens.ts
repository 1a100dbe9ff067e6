export const signInScreens = {
  signIn: () => import('./SignInScreen'),
  newUser: () => import('./NewUserScreen'),
};
