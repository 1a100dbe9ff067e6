import type {
  Account,
  AccountDetail,
  BlockedUser,
  DeletionRequest,
  DeletionStatus,
  Report,
  ReportDecision,
  ReportDetail,
  ReportInput,
  ReportsQuery,
  StaffLogEntry,
  StaffLogQuery,
  StaffOverview,
  UsersQuery,
} from '@tarazu/domain/moderation';
import type { PagedQuery, Query } from '#api';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { api, invalidate, itemsOf, useApiPages, useApiQuery, write } from '#api';
import { useUser } from '#state';
import { ME_KEY } from './accounts';
import { TRADES_KEY } from './trades';

const userApi = api.users[':id'];
const blockApi = api.blocks[':id'];
const deletionsApi = api['deletion-requests'];

const BLOCKS_KEY = ['blocks'];
const STAFF_KEY = ['staff'];
const OVERVIEW_KEY = [...STAFF_KEY, 'overview'];

export const refreshConsole = (): void => void invalidate(STAFF_KEY);
export const refreshOverview = (): void => void invalidate(OVERVIEW_KEY);

export function useBlockedUsers({ enabled = true } = {}): Query<BlockedUser[]> {
  return useApiQuery(BLOCKS_KEY, api.blocks.$get, {}, { enabled, select: itemsOf });
}

/** Undefined for all but admins, and until it has loaded. */
export function useStaffOverview(): StaffOverview | undefined {
  const enabled = useUser().staffRole === 'admin';
  const { data } = useApiQuery(OVERVIEW_KEY, api.staff.overview.$get, {}, { enabled });
  return enabled ? data : undefined;
}

export function useWaitingForAdmin(): number {
  const overview = useStaffOverview();
  return overview ? overview.openReports + overview.pendingDeletions : 0;
}

export function useAccounts(query: Partial<UsersQuery>): PagedQuery<Account> {
  return useApiPages([...STAFF_KEY, 'users', query], api.users.$get, { query }, { keepPrevious: true });
}

export function useStaffAccounts(): Account[] {
  return useAccounts({ group: 'staff', limit: MAX_PAGE_SIZE }).data ?? [];
}

export function useAccount(id: string): Query<AccountDetail> {
  return useApiQuery([...STAFF_KEY, 'account', id], userApi.account.$get, { param: { id } }, { staleTime: 0 });
}

export function useReports(query: Partial<ReportsQuery>): PagedQuery<Report> {
  return useApiPages([...STAFF_KEY, 'reports', query], api.reports.$get, { query });
}

export function useReport(id: string): Query<ReportDetail> {
  return useApiQuery([...STAFF_KEY, 'report', id], api.reports[':id'].$get, { param: { id } });
}

export function useDeletionRequests(status: DeletionStatus): PagedQuery<DeletionRequest> {
  return useApiPages([...STAFF_KEY, 'deletions', status], deletionsApi.$get, { query: { status } }, { staleTime: 0 });
}

export function useStaffLog(query: Partial<StaffLogQuery>): PagedQuery<StaffLogEntry> {
  return useApiPages([...STAFF_KEY, 'log', query], api.staff.log.$get, { query }, { staleTime: 0 });
}

export const blockUser = write([BLOCKS_KEY, TRADES_KEY], (id: string) => blockApi.$put({ param: { id } }));
export const unblockUser = write([BLOCKS_KEY, TRADES_KEY], (id: string) => blockApi.$delete({ param: { id } }));

export const fileReport = (json: ReportInput): Promise<unknown> => api.reports.$post({ json });
export const decideReport = write([STAFF_KEY, TRADES_KEY], ({ id, ...json }: ReportDecision & { id: string }) =>
  api.reports[':id'].decision.$post({ param: { id }, json }),
);

export const appointAnalyst = write([STAFF_KEY], (contact: string) => api.analysts.$post({ json: { contact } }));
export const setStaffRole = write([STAFF_KEY, ME_KEY], ({ id, staffRole }: Pick<Account, 'id' | 'staffRole'>) =>
  userApi['staff-role'].$put({ param: { id }, json: { staffRole } }),
);
export const setMandiLimit = write([STAFF_KEY], ({ id, mandiLimit }: Pick<Account, 'id' | 'mandiLimit'>) =>
  userApi['mandi-limit'].$put({ param: { id }, json: { mandiIds: mandiLimit } }),
);
export const setSuspension = write([STAFF_KEY], ({ id, suspended }: Pick<Account, 'id' | 'suspended'>) =>
  userApi.suspension.$put({ param: { id }, json: { suspended } }),
);

export const requestDeletion = write([ME_KEY, TRADES_KEY], () => deletionsApi.$post());
export const withdrawDeletion = write([ME_KEY], () => api.me['deletion-request'].$delete());
export const completeDeletion = write([STAFF_KEY], (id: string) =>
  deletionsApi[':id'].complete.$post({ param: { id } }),
);
