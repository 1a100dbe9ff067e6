import type { Feature } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    Profile: undefined;
  }
}

export const profile: Feature = {
  screens: {
    Profile: { path: 'profile', title: 'tabs.Profile', load: async () => () => null },
  },
};
