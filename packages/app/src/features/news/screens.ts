import type { Feature } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    News: undefined;
  }
}

export const news: Feature = {
  screens: {
    News: { path: 'news', title: 'tabs.News', load: async () => () => null },
  },
};
