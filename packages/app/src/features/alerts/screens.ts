import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Alerts: undefined;
    AlertPreferences: undefined;
  }
}

export const alerts: Feature = {
  screens: {
    Alerts: { path: 'alerts', title: 'alerts.title', load: () => import('./AlertsScreen') },
    AlertPreferences: {
      path: 'alerts/settings',
      title: 'alerts.preferencesTitle',
      load: () => import('./AlertPreferencesScreen'),
    },
  },
  whileSignedIn: () => import('./AlertListener'),
};
