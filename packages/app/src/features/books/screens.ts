import type { Feature } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    Books: undefined;
  }
}

export const books: Feature = {
  screens: {
    Books: { path: 'books', title: 'tabs.Books', load: async () => () => null },
  },
};
