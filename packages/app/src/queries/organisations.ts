import type { QueryKey } from '@tanstack/react-query';
import type {
  DealOrigin,
  Member,
  MemberDeal,
  OpenVolume,
  Organisation,
  OrganisationInput,
  PanelFilter,
  ReceivedInvitation,
  TurnoverQuery,
  TurnoverRow,
} from '@tarazu/domain/organisations';
import type { PagedQuery, Query } from '#api';

import { api, invalidate, itemsOf, useApiPages, useApiQuery, write } from '#api';
import { useUser } from '#state';
import { ME_KEY } from './accounts';
import { TRADES_KEY } from './trades';

const { organisation, invitations } = api;
const ORGANISATION_KEY = ['organisation'];
const INVITATIONS_KEY = ['invitations'];

export const refreshOrganisation = (): Promise<void> => invalidate(ORGANISATION_KEY);
export const refreshMembership = (): Promise<void> => invalidate(ME_KEY, INVITATIONS_KEY);

/** What the panel holds depends on the organisation and the role in it, so nothing cached outlives a change of either. */
function usePanelKey(...parts: unknown[]): QueryKey {
  const { orgId, orgRole } = useUser();
  return [...ORGANISATION_KEY, orgId, orgRole, ...parts];
}

export function useIsOrgAdmin(): boolean {
  return useUser().orgRole === 'org_admin';
}

export function useOrganisation(): Query<Organisation> {
  return useApiQuery(usePanelKey(), organisation.$get, {});
}

export function useOpenVolume(): Query<OpenVolume[]> {
  return useApiQuery(usePanelKey('volume'), organisation['open-volume'].$get, {}, { staleTime: 0, select: itemsOf });
}

export function useTurnover(query: TurnoverQuery): Query<TurnoverRow[]> {
  const key = usePanelKey('turnover', query);
  return useApiQuery(key, organisation.turnover.$get, { query }, { staleTime: 0, select: itemsOf });
}

export function useMemberDeals(query: PanelFilter & { origin: DealOrigin }): PagedQuery<MemberDeal> {
  return useApiPages(usePanelKey('deals', query), organisation.deals.$get, { query }, { staleTime: 0 });
}

/** Empty for someone who could not accept one. */
export function useInvitations(): ReceivedInvitation[] {
  const { orgId, hiddenAt } = useUser();
  const enabled = !orgId && !hiddenAt;
  const { data } = useApiQuery(INVITATIONS_KEY, invitations.$get, {}, { enabled });
  return enabled && data ? data.items : [];
}

export const createOrganisation = write([ME_KEY], (json: OrganisationInput) => organisation.$post({ json }));
export const editOrganisation = write([ORGANISATION_KEY], (json: OrganisationInput) => organisation.$put({ json }));
export const dissolveOrganisation = write([ME_KEY, TRADES_KEY], () => organisation.$delete());
export const leaveOrganisation = write([ME_KEY, TRADES_KEY], () => organisation.leave.$post({ json: {} }));
export const handOverOrganisation = write([ME_KEY, TRADES_KEY], ({ id }: Pick<Member, 'id' | 'name'>) =>
  organisation.leave.$post({ json: { successorId: id } }),
);

export const setMemberRole = write([ORGANISATION_KEY], ({ id, orgRole }: Pick<Member, 'id' | 'orgRole'>) =>
  organisation.members[':id'].role.$put({ param: { id }, json: { orgRole } }),
);
export const removeMember = write([ORGANISATION_KEY, TRADES_KEY], (id: string) =>
  organisation.members[':id'].$delete({ param: { id } }),
);

export const inviteMember = write([ORGANISATION_KEY], (contact: string) =>
  organisation.invitations.$post({ json: { contact } }),
);
export const revokeInvitation = write([ORGANISATION_KEY], (id: string) =>
  organisation.invitations[':id'].$delete({ param: { id } }),
);
export const acceptInvitation = write([INVITATIONS_KEY], async (id: string) => {
  await invitations[':id'].accept.$post({ param: { id } });
  // The panel opens only for a user whose record shows the organisation.
  await invalidate(ME_KEY);
});
export const declineInvitation = write([INVITATIONS_KEY], (id: string) =>
  invitations[':id'].decline.$post({ param: { id } }),
);
