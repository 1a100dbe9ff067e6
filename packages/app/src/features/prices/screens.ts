import type { Feature } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    Prices: undefined;
  }
}

export const prices: Feature = {
  screens: {
    Prices: { path: 'prices', title: 'tabs.Prices', load: async () => () => null },
  },
};
