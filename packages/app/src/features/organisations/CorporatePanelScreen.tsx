import type { PanelFilter } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { useLiveEvent } from '#api';
import { ContactSheet } from '#features/accounts';
import { AddPhoneDeal, PositionView } from '#features/trades';
import { useT } from '#i18n';
import { inviteMember, refreshOrganisation, useIsOrgAdmin, useOrganisation } from '#queries/organisations';
import { refreshPosition } from '#queries/position';
import { FloatingAction, QueryView, Screen, Segmented } from '#ui';
import { MembersTab } from './members/MembersTab';
import { OrganisationMenu } from './OrganisationMenu';
import { ReportTab } from './report/ReportTab';
import { TradesTab } from './TradesTab';
import { VolumeTab } from './VolumeTab';

const TABS = ['volume', 'position', 'trades', 'report', 'members'] as const;

export default function CorporatePanelScreen({ params, setParams }: ScreenProps<'CorporatePanel'>): ReactElement {
  const t = useT();
  const isAdmin = useIsOrgAdmin();
  const query = useOrganisation();
  const [filter, setFilter] = useState<PanelFilter>({});
  const [isInviting, setInviting] = useState(false);
  // A member hears of their own trades, and an admin of everyone's.
  useLiveEvent(isAdmin ? 'position.changed' : 'trade.updated', refreshOrganisation);

  const tabs = TABS.filter((name) => isAdmin || name !== 'report');
  const tab = tabs.find((name) => name === params.tab) ?? 'volume';
  const showTrades = (only: PanelFilter): void => {
    setFilter(only);
    setParams({ tab: 'trades' });
  };

  return (
    <Screen
      width="wide"
      title={query.data?.name}
      subtitle={query.data && t('organisations.panel')}
      actions={query.data && <OrganisationMenu organisation={query.data} />}
      header={
        <Segmented
          inset
          label={t('organisations.panel')}
          options={tabs.map((value) => ({
            value,
            label: t(value === 'position' ? 'position.title' : `organisations.tabs.${value}`),
          }))}
          value={tab}
          onChange={(chosen) => setParams({ tab: chosen })}
        />
      }
      floating={
        tab === 'position' ? (
          <AddPhoneDeal />
        ) : (
          isAdmin &&
          tab === 'members' && (
            <FloatingAction
              icon="user-plus"
              label={t('organisations.invitations.invite')}
              onPress={() => setInviting(true)}
            />
          )
        )
      }
      onRefresh={tab === 'position' ? refreshPosition : refreshOrganisation}
    >
      {tab === 'volume' && <VolumeTab onShowTrades={showTrades} />}
      {tab === 'position' && <PositionView scope="organisation" />}
      {tab === 'trades' && <TradesTab filter={filter} onFilter={setFilter} />}
      {tab === 'report' && <ReportTab filter={filter} onFilter={setFilter} />}
      {tab === 'members' && (
        <QueryView query={query}>
          {(organisation) => <MembersTab organisation={organisation} onShowTrades={showTrades} />}
        </QueryView>
      )}
      {isInviting && (
        <ContactSheet
          title={t('organisations.invitations.inviteTitle')}
          hint={t('organisations.invitations.contactHint', { days: INVITATION_DAYS })}
          submitLabel={t('organisations.invitations.send')}
          send={inviteMember}
          success={t('organisations.invitations.sent')}
          onClose={() => setInviting(false)}
        />
      )}
    </Screen>
  );
}
