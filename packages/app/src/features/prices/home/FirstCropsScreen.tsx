import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { Button } from '#ui';
import { HomeForm } from './HomeForm';

/** The last step of signing up. */
export default function FirstCropsScreen({ onDone }: { onDone: () => void }): ReactElement {
  const t = useT();
  const skip = <Button compact variant="plain" label={t('home.skip')} onPress={onDone} />;
  return <HomeForm home={{ mandi: null, crops: [] }} actions={skip} onDone={onDone} />;
}
