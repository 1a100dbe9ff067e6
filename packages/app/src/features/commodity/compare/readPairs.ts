import type { PriceSelection } from '@tarazu/domain/prices';

import { attempt, uniqBy } from 'es-toolkit';

import { MAX_COMPARED } from '@tarazu/domain/compare';
import { priceSelectionSchema, selectionKey } from '@tarazu/domain/prices';

const pairsSchema = priceSelectionSchema.array().max(MAX_COMPARED);

/** A link that has been mangled gives an empty comparison. */
export function readPairs(text = '[]'): PriceSelection[] {
  const [, pairs] = attempt(() => pairsSchema.parse(JSON.parse(text)));
  return uniqBy(pairs ?? [], selectionKey);
}
