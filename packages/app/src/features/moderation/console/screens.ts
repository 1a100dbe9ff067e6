import type { Feature } from '#features';

import { isAdmin, isReporter } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    StaffConsole: undefined;
    Users: undefined;
    Account: { userId: string };
    Reports: { userId?: string } | undefined;
    Report: { reportId: string };
    DeletionRequests: undefined;
    PublicPages: undefined;
    Storage: undefined;
    StaffLog: { actorId?: string } | undefined;
  }
}

export const staffConsole: Feature = {
  screens: {
    StaffConsole: {
      path: 'staff',
      title: 'moderation.console.title',
      allows: isReporter,
      load: () => import('./StaffConsoleScreen'),
    },
    Users: {
      path: 'staff/users',
      title: 'moderation.console.users.title',
      allows: isAdmin,
      load: () => import('./users/UsersScreen'),
    },
    Account: {
      path: 'staff/users/:userId',
      title: 'moderation.console.account.title',
      allows: isAdmin,
      load: () => import('./users/AccountScreen'),
    },
    Reports: {
      path: 'staff/reports',
      title: 'moderation.console.reports.title',
      allows: isAdmin,
      load: () => import('./reports/ReportsScreen'),
    },
    Report: {
      path: 'staff/reports/:reportId',
      title: 'moderation.console.reports.one',
      allows: isAdmin,
      load: () => import('./reports/ReportScreen'),
    },
    DeletionRequests: {
      path: 'staff/deletions',
      title: 'moderation.console.deletions.title',
      allows: isAdmin,
      load: () => import('./deletions/DeletionRequestsScreen'),
    },
    PublicPages: {
      path: 'staff/public-pages',
      title: 'sharing.pages.title',
      allows: isAdmin,
      load: () => import('./PublicPagesScreen'),
    },
    Storage: {
      path: 'staff/storage',
      title: 'storage.title',
      allows: isAdmin,
      load: () => import('./storage/StorageScreen'),
    },
    StaffLog: {
      path: 'staff/log',
      title: 'moderation.console.log.title',
      allows: isAdmin,
      load: () => import('./StaffLogScreen'),
    },
  },
};
