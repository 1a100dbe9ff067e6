import type { UseQueryResult } from '@tanstack/react-query';
import type { Organisation, ReceivedInvitation } from '@tarazu/domain/organisations';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { useUser } from '#state';

export const ORGANISATION_KEY = ['organisation'];
export const INVITATIONS_KEY = ['invitations'];

/** What the panel holds depends on the organisation and the role in it, so nothing cached outlives a change of either. */
export function usePanelKey(...parts: unknown[]): unknown[] {
  const { orgId, orgRole } = useUser();
  return [...ORGANISATION_KEY, orgId, orgRole, ...parts];
}

export function useIsOrgAdmin(): boolean {
  return useUser().orgRole === 'org_admin';
}

export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery({
    queryKey: usePanelKey(),
    queryFn: ({ signal }) => json(api.organisation.$get(undefined, { init: { signal } })),
  });
}

/** Empty for someone who could not accept one. */
export function useInvitations(): ReceivedInvitation[] {
  const { orgId, hiddenAt } = useUser();
  const mayJoin = !orgId && !hiddenAt;
  const { data } = useQuery({
    enabled: mayJoin,
    queryKey: INVITATIONS_KEY,
    queryFn: ({ signal }) => json(api.invitations.$get(undefined, { init: { signal } })),
  });
  return mayJoin && data ? data.items : [];
}
