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
    Profile: {
      path: 'profile',
      title: 'tabs.Profile',
      load: async () => (await import('./ProfileScreen')).ProfileScreen,
    },
    EditProfile: {
      path: 'profile/edit',
      title: 'profile.edit',
      load: async () => (await import('./EditProfileScreen')).EditProfileScreen,
    },
    Security: {
      path: 'profile/devices',
      title: 'profile.security.title',
      load: async () => (await import('./SecurityScreen')).SecurityScreen,
    },
    DeleteData: {
      path: 'profile/delete',
      title: 'profile.deletion.title',
      load: async () => (await import('./DeleteDataScreen')).DeleteDataScreen,
    },
  },
  whileSignedIn: async () => (await import('./ProfileBadge')).ProfileBadge,
};
