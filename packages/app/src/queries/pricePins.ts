import type { PricePin, PriceSelection } from '@tarazu/domain/prices';

import { useQuery } from '@tanstack/react-query';

import { api, batched, json, persisted, write } from '#api';
import { PRICES_KEY } from './prices';

const pinsApi = api['price-pins'];
const PINS_KEY = [...PRICES_KEY, 'pins'];

export function usePins(): PricePin[] | undefined {
  return useQuery({
    queryKey: PINS_KEY,
    queryFn: async ({ signal }) => (await json(pinsApi.$get({}, batched(signal)))).items,
    ...persisted,
  }).data;
}

export const addPin = write([PINS_KEY], (selection: PriceSelection) => pinsApi.$post({ json: selection }));
export const removePin = write([PINS_KEY], (id: string) => pinsApi[':id'].$delete({ param: { id } }));
