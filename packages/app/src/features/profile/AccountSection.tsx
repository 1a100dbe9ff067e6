import type { ReactElement } from 'react';

import { useUnsentCount } from '#features/books';
import { useT } from '#i18n';
import { signOut } from '#queries/signOut';
import { router } from '#state';
import { ListRow, Notice, Section, useAction } from '#ui';
import { useDataDownload } from './useDataDownload';

export function AccountSection(): ReactElement {
  const t = useT();
  const unsentCount = useUnsentCount();
  const download = useDataDownload();
  const signingOut = useAction({
    ask: () => ({
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      details: unsentCount > 0 && (
        <Notice kind="warning" message={t('profile.signOut.unsent', { count: unsentCount })} />
      ),
      confirmLabel: t('accounts.signOut'),
    }),
    run: signOut,
  });

  return (
    <Section title={t('profile.account')}>
      <ListRow icon="key-round" title={t('profile.security.title')} onPress={() => router.open('Security')} />
      <ListRow icon="ban" title={t('moderation.blockedUsers')} onPress={() => router.open('BlockedUsers')} />
      <ListRow
        icon="download"
        title={t('profile.download')}
        subtitle={t(download.isPending ? 'profile.preparingDownload' : 'profile.downloadHint')}
        chevron={false}
        disabled={download.isPending}
        onPress={download.mutate}
      />
      <ListRow
        icon="log-out"
        title={t('accounts.signOut')}
        chevron={false}
        disabled={signingOut.isPending}
        onPress={signingOut.mutate}
      />

      <ListRow
        icon="trash-2"
        tone="down"
        title={t('profile.deletion.title')}
        onPress={() => router.open('DeleteData')}
      />
    </Section>
  );
}
