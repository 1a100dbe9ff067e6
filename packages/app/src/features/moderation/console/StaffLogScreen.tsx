import type { StaffAction, StaffLogEntry } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Column } from '#ui';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { STAFF_ACTIONS } from '@tarazu/domain/moderation';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { useStaffAccounts, useStaffLog } from '#queries/moderation';
import { ChipBar, EmptyState, ListRow, PagedView, PickerChip, Screen, Table } from '#ui';

function LogTable({ entries }: { entries: StaffLogEntry[] }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const format = useFormat();
  const nameOf = (person: StaffLogEntry['user']): string | null => person && (person.name ?? t('common.deletedUser'));

  const deed = ({ action, count }: StaffLogEntry): string =>
    t(`moderation.staffActions.${action}`) + (count === null ? '' : ` (${formatNumber(count)})`);
  const subject = ({ user, commodity, mandi, newsTitle }: StaffLogEntry): string =>
    joinFacts(
      nameOf(user),
      commodity && localName(commodity, language),
      mandi && localName(mandi, language),
      newsTitle,
    );
  const doer = ({ actor }: StaffLogEntry): string => nameOf(actor) ?? t('moderation.console.log.commandLine');

  const columns: Column<StaffLogEntry>[] = [
    { title: t('moderation.console.log.when'), render: ({ at }) => format.moment(at) },
    { title: t('moderation.console.log.actor'), flex: 1.2, render: doer },
    { title: t('moderation.console.log.action'), flex: 2, render: deed },
    { title: t('moderation.console.log.subject'), flex: 2, render: subject },
  ];
  const renderNarrow = (entry: StaffLogEntry): ReactElement => (
    <ListRow
      title={compact([deed(entry), subject(entry)]).join(': ')}
      subtitle={`${doer(entry)} · ${format.moment(entry.at)}`}
    />
  );
  return (
    <Table
      label={t('moderation.console.log.title')}
      columns={columns}
      items={entries}
      keyOf={({ id }) => String(id)}
      renderNarrow={renderNarrow}
    />
  );
}

export default function StaffLogScreen({ params: { actorId }, setParams }: ScreenProps<'StaffLog'>): ReactElement {
  const t = useT();
  const [action, setAction] = useState<StaffAction>();
  const staff = useStaffAccounts();
  const query = useStaffLog({ actorId, action });

  const filters = (
    <ChipBar>
      <PickerChip
        label={t('moderation.console.log.actor')}
        options={staff.map(({ id, name, contact }) => ({ value: id, label: name ?? contact ?? '' }))}
        value={actorId}
        onChange={(id) => setParams({ actorId: id })}
      />
      <PickerChip
        label={t('moderation.console.log.action')}
        options={STAFF_ACTIONS.map((value) => ({ value, label: t(`moderation.staffActions.${value}`) }))}
        value={action}
        onChange={setAction}
      />
    </ChipBar>
  );
  return (
    <Screen width="wide" header={filters} onRefresh={query.refetch}>
      <PagedView
        query={query}
        empty={
          <EmptyState
            icon="scroll-text"
            title={t('moderation.console.log.none')}
            message={t('moderation.console.log.noneHint')}
          />
        }
      >
        {(entries) => <LogTable entries={entries} />}
      </PagedView>
    </Screen>
  );
}
