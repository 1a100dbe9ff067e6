import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { useT } from '#i18n';
import { passkeys } from '#platform/passkeys';
import { $hasUsedPasskey, addPasskey } from '#queries/passkeys';
import { STORED_FLAG, userStore } from '#state';
import { Button, Section, toast } from '#ui';
import { PasskeyButton } from './PasskeyButton';

const $hasDeclined = userStore('hasDeclinedPasskey', STORED_FLAG);

/** For a device that could keep a passkey and has none. */
export function PasskeyOffer(): ReactElement | null {
  const t = useT();
  const hasDeclined = useStore($hasDeclined);
  const hasOne = useStore($hasUsedPasskey);
  if (hasOne || hasDeclined || !passkeys.isSupported()) return null;

  const add = async (): Promise<void> => {
    await addPasskey();
    toast.success(t('accounts.offer.added'));
  };
  return (
    <Section
      padded
      title={t('accounts.offer.title')}
      hint={`${t('accounts.offer.message')} ${t('accounts.offer.sharedPhone')}`}
    >
      <PasskeyButton variant="secondary" label={t('accounts.offer.add')} run={add} />
      <Button variant="plain" label={t('accounts.offer.skip')} onPress={() => $hasDeclined.set(true)} />
    </Section>
  );
}
