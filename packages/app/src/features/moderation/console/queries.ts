import type { UseQueryResult } from '@tanstack/react-query';
import type { AccountDetail, StaffOverview } from '@tarazu/domain/moderation';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { isAdmin } from '#features';
import { useUser } from '#state';

export const STAFF_KEY = ['staff'];
export const OVERVIEW_KEY = [...STAFF_KEY, 'overview'];

/** Undefined for all but admins, and until it has loaded. */
export function useStaffOverview(): StaffOverview | undefined {
  const enabled = isAdmin(useUser());
  const { data } = useQuery({
    enabled,
    queryKey: OVERVIEW_KEY,
    queryFn: ({ signal }) => json(api.staff.overview.$get(undefined, { init: { signal } })),
  });
  return enabled ? data : undefined;
}

export function useWaitingForAdmin(): number {
  const overview = useStaffOverview();
  return overview ? overview.openReports + overview.pendingDeletions : 0;
}

export function useAccount(id: string): UseQueryResult<AccountDetail> {
  return useQuery({
    queryKey: [...STAFF_KEY, 'account', id],
    queryFn: ({ signal }) => json(api.users[':id'].account.$get({ param: { id } }, { init: { signal } })),
    staleTime: 0,
  });
}
