import type { Feature } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    Market: undefined;
  }
}

export const market: Feature = {
  screens: {
    Market: { path: 'market', title: 'tabs.Market', load: async () => () => null },
  },
};
