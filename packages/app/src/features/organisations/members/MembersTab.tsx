import type { Member, Organisation, PanelFilter } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { createSearch } from '@tarazu/domain/search';
import { useT } from '../../../i18n';
import { Button, EmptyState, SearchBox, Section } from '../../../ui';
import { describeGstNumber } from '../OrganisationFields';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

const MEMBERS_AT_A_TIME = 30;

interface MembersTabProps {
  organisation: Organisation;
  onShowTrades: (filter: PanelFilter) => void;
}

export function MembersTab({ organisation, onShowTrades }: MembersTabProps): ReactElement {
  const t = useT();
  const { name, gstNumber, members, invitations } = organisation;
  const [typed, setTyped] = useState('');
  const [shownCount, setShownCount] = useState(MEMBERS_AT_A_TIME);
  const found = createSearch(members, (member: Member) => [member.name])(typed);

  return (
    <>
      <Section
        title={t('organisations.members.count', { count: members.length })}
        hint={describeGstNumber(t, gstNumber)}
      >
        {(members.length > MEMBERS_AT_A_TIME || typed !== '') && (
          <SearchBox inset label={t('common.search')} value={typed} onChange={setTyped} />
        )}
        {found.slice(0, shownCount).map((member) => (
          <MemberRow key={member.id} member={member} onShowTrades={() => onShowTrades({ memberId: member.id })} />
        ))}
        {found.length === 0 && (
          <EmptyState icon="search" title={t('states.noMatches')} message={t('states.noMatchesHint')} />
        )}
        {found.length > shownCount && (
          <Button
            variant="plain"
            label={t('common.loadMore')}
            onPress={() => setShownCount(shownCount + MEMBERS_AT_A_TIME)}
          />
        )}
      </Section>
      {invitations.length > 0 && (
        <Section title={t('organisations.invitations.waiting')}>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} organisationName={name} />
          ))}
        </Section>
      )}
    </>
  );
}
