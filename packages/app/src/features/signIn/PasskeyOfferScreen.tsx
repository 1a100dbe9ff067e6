import type { ReactElement } from 'react';

import { useT } from '../../i18n';
import { Button, EmptyState, Screen, Text, toast } from '../../ui';
import { PasskeyButton } from './PasskeyButton';
import { addPasskey } from './passkeys';
import { $isPasskeyOffered } from './screens';

export function PasskeyOfferScreen(): ReactElement {
  const t = useT();
  const add = async (): Promise<void> => {
    await addPasskey();
    toast.success(t('signIn.offer.added'));
    $isPasskeyOffered.set(false);
  };
  const buttons = (
    <>
      <Text variant="caption" align="center">
        {t('signIn.offer.sharedPhone')}
      </Text>
      <PasskeyButton label={t('signIn.offer.add')} run={add} />
      <Button variant="plain" label={t('signIn.offer.skip')} onPress={() => $isPasskeyOffered.set(false)} />
    </>
  );
  return (
    <Screen bare width="narrow" footer={buttons}>
      <EmptyState icon="key-round" title={t('signIn.offer.title')} message={t('signIn.offer.message')} />
    </Screen>
  );
}
