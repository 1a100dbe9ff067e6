import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Profile: undefined;
    EditProfile: undefined;
    Security: undefined;
    DeleteData: undefined;
  }
}

export const profile: Feature = {
  screens: {
    Profile: { path: 'profile', title: 'tabs.Profile', load: () => import('./ProfileScreen') },
    EditProfile: { path: 'profile/edit', title: 'profile.edit', load: () => import('./EditProfileScreen') },
    Security: { path: 'profile/devices', title: 'profile.security.title', load: () => import('./SecurityScreen') },
    DeleteData: { path: 'profile/delete', title: 'profile.deletion.title', load: () => import('./DeleteDataScreen') },
  },
  whileSignedIn: () => import('./ProfileBadge'),
};
