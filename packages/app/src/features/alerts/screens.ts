import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Alerts: undefined;
    AlertPreferences: undefined;
  }
}

export const alerts: Feature = {
  screens: {
    Alerts: { path: 'alerts', title: 'alerts.title', load: async () => (await import('./AlertsScreen')).AlertsScreen },
    AlertPreferences: {
      path: 'alerts/settings',
      title: 'alerts.preferencesTitle',
      load: async () => (await import('./AlertPreferencesScreen')).AlertPreferencesScreen,
    },
  },
  whileSignedIn: async () => (await import('./AlertListener')).AlertListener,
};
