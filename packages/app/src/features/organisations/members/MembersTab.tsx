import type { Member, Organisation, PanelFilter } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { createSearch } from '@tarazu/domain/search';
import { useT } from '#i18n';
import { BATCH_SIZE, InBatches, NoMatches, SearchBox, Section } from '#ui';
import { describeGstNumber } from '../OrganisationFields';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

interface MembersTabProps {
  organisation: Organisation;
  onShowTrades: (filter: PanelFilter) => void;
}

export function MembersTab({ organisation, onShowTrades }: MembersTabProps): ReactElement {
  const t = useT();
  const { name, gstNumber, members, invitations } = organisation;
  const [typed, setTyped] = useState('');
  const found = createSearch(members, (member: Member) => [member.name])(typed);

  return (
    <>
      <Section
        title={t('organisations.members.count', { count: members.length })}
        hint={describeGstNumber(t, gstNumber)}
      >
        {(members.length > BATCH_SIZE || typed !== '') && (
          <SearchBox inset label={t('common.search')} value={typed} onChange={setTyped} />
        )}
        <InBatches items={found}>
          {(shown) =>
            shown.map((member) => (
              <MemberRow key={member.id} member={member} onShowTrades={() => onShowTrades({ memberId: member.id })} />
            ))
          }
        </InBatches>
        {found.length === 0 && <NoMatches />}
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
