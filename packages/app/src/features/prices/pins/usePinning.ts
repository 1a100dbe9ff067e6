import type { UseMutationResult } from '@tanstack/react-query';
import type { PriceSelection } from '@tarazu/domain/prices';

import { api, json } from '#api';
import { useT } from '#i18n';
import { useAction } from '#ui';
import { PINS_KEY } from '../queries';

interface Pinning {
  pin: UseMutationResult<unknown, Error, PriceSelection>;
  unpin: UseMutationResult<unknown, Error, string>;
}

export function usePinning(): Pinning {
  const t = useT();
  return {
    pin: useAction({
      run: (selection: PriceSelection) => json(api['price-pins'].$post({ json: selection })),
      invalidates: [PINS_KEY],
      success: t('prices.pins.pinned'),
    }),
    unpin: useAction({
      run: (id: string) => json(api['price-pins'][':id'].$delete({ param: { id } })),
      invalidates: [PINS_KEY],
    }),
  };
}
