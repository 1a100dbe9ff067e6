import type { Account } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { union, without } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { MandiSheet, usePlaceName } from '#features/catalogue';
import { useLanguage, useT } from '#i18n';
import { useMandis } from '#queries/catalogue';
import { setMandiLimit } from '#queries/moderation';
import { confirm, IconButton, ListRow, Section, useAction } from '#ui';

export function MandiLimit({ account: { id, staffRole, mandiLimit } }: { account: Account }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  const [isPicking, setPicking] = useState(false);
  const limit = useAction(setMandiLimit);
  const ownIds = mandiLimit ?? [];
  const mandis = useMandis(ownIds);

  async function remove(mandiId: string): Promise<void> {
    if (ownIds.length > 1) return limit.mutate({ id, mandiLimit: without(ownIds, mandiId) });
    const question = {
      title: t('desk.limit.liftTitle'),
      message: t('desk.limit.liftMessage'),
      confirmLabel: t('desk.limit.lift'),
    };
    if (staffRole === 'none' || (await confirm(question))) limit.mutate({ id, mandiLimit: null });
  }

  return (
    <Section title={t('desk.limit.title')}>
      {mandis.map((mandi) => (
        <ListRow
          key={mandi.id}
          icon="store"
          title={localName(mandi, language)}
          subtitle={placeName(mandi.state, mandi.district)}
          action={
            <IconButton
              icon="x"
              tone="muted"
              label={t('desk.limit.removeNamed', { name: localName(mandi, language) })}
              disabled={limit.isPending}
              onPress={() => remove(mandi.id)}
            />
          }
        />
      ))}
      <ListRow
        icon="plus"
        tone="accent"
        title={t(mandiLimit ? 'desk.limit.another' : 'desk.limit.first')}
        subtitle={t(staffRole === 'none' ? 'desk.limit.beforeRole' : `desk.limit.${mandiLimit ? 'some' : 'all'}`)}
        chevron={false}
        disabled={limit.isPending}
        onPress={() => setPicking(true)}
      />
      <MandiSheet
        visible={isPicking}
        onPick={(mandi) => limit.mutate({ id, mandiLimit: union(ownIds, [mandi.id]) })}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
