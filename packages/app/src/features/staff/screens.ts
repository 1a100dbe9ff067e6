import type { Feature } from '../feature';

import { isAdmin, isStaff } from '../feature';

declare module '../../state/router' {
  interface ScreenParams {
    StaffConsole: undefined;
    Users: undefined;
    Account: { userId: string };
    Reports: { userId?: string } | undefined;
    Report: { reportId: string };
    DeletionRequests: undefined;
    StaffLog: { actorId?: string } | undefined;
  }
}

export const staff: Feature = {
  screens: {
    StaffConsole: {
      path: 'staff',
      title: 'staff.title',
      allows: isStaff,
      load: async () => (await import('./StaffConsoleScreen')).StaffConsoleScreen,
    },
    Users: {
      path: 'staff/users',
      title: 'staff.users.title',
      allows: isAdmin,
      load: async () => (await import('./users/UsersScreen')).UsersScreen,
    },
    Account: {
      path: 'staff/users/:userId',
      title: 'staff.account.title',
      allows: isAdmin,
      load: async () => (await import('./users/AccountScreen')).AccountScreen,
    },
    Reports: {
      path: 'staff/reports',
      title: 'staff.reports.title',
      allows: isAdmin,
      load: async () => (await import('./reports/ReportsScreen')).ReportsScreen,
    },
    Report: {
      path: 'staff/reports/:reportId',
      title: 'staff.reports.one',
      allows: isAdmin,
      load: async () => (await import('./reports/ReportScreen')).ReportScreen,
    },
    DeletionRequests: {
      path: 'staff/deletions',
      title: 'staff.deletions.title',
      allows: isAdmin,
      load: async () => (await import('./deletions/DeletionRequestsScreen')).DeletionRequestsScreen,
    },
    StaffLog: {
      path: 'staff/log',
      title: 'staff.log.title',
      allows: isAdmin,
      load: async () => (await import('./StaffLogScreen')).StaffLogScreen,
    },
  },
};
