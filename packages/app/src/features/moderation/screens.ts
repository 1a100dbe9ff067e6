import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    BlockedUsers: undefined;
  }
}

export const moderation: Feature = {
  screens: {
    BlockedUsers: {
      path: 'profile/blocked',
      title: 'moderation.blockedUsers',
      load: () => import('./BlockedUsersScreen'),
    },
  },
};
