import type { ReactElement } from 'react';

import { useHome } from '#queries/priceHome';
import { router } from '#state';
import { ScreenFor } from '#ui';
import { HomeForm } from './HomeForm';

export default function MyCropsScreen(): ReactElement {
  return (
    <ScreenFor query={useHome()}>{(home) => <HomeForm home={home} onDone={() => router.open('Prices')} />}</ScreenFor>
  );
}
