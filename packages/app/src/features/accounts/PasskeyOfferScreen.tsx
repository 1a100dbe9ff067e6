import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { addPasskey } from '#queries/passkeys';
import { Button, EmptyState, Screen, Text, toast } from '#ui';
import { PasskeyButton } from './PasskeyButton';
import { $isPasskeyOffered } from './passkeyOffer';

export default function PasskeyOfferScreen(): ReactElement {
  const t = useT();
  const add = async (): Promise<void> => {
    await addPasskey();
    toast.success(t('accounts.offer.added'));
    $isPasskeyOffered.set(false);
  };
  const buttons = (
    <>
      <Text variant="caption" align="center">
        {t('accounts.offer.sharedPhone')}
      </Text>
      <PasskeyButton label={t('accounts.offer.add')} run={add} />
      <Button variant="plain" label={t('accounts.offer.skip')} onPress={() => $isPasskeyOffered.set(false)} />
    </>
  );
  return (
    <Screen bare width="narrow" footer={buttons}>
      <EmptyState icon="key-round" title={t('accounts.offer.title')} message={t('accounts.offer.message')} />
    </Screen>
  );
}
