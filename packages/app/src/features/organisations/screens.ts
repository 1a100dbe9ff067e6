import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    JoinOrganisation: undefined;
    CorporatePanel: { tab?: string } | undefined;
  }
}

export const organisations: Feature = {
  screens: {
    JoinOrganisation: {
      path: 'profile/organisation',
      title: 'organisations.title',
      load: () => import('./JoinOrganisationScreen'),
    },
    CorporatePanel: {
      path: 'corporate',
      title: 'organisations.panel',
      allows: ({ orgId }) => orgId !== null,
      load: () => import('./CorporatePanelScreen'),
    },
  },
};
