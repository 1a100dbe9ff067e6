import type { Write } from '../engine/kind';
import type { Entry } from '../entries';

import { isKind } from '../engine/kind';
import { entryKind } from '../entries';

const DEBT_FIELDS = ['type', 'partyId', 'amount', 'voided'] as const;

/** The brokerage entries whose debt these writes changed. A merge of parties makes no new version, and changes none. */
export function restatedBrokerage(writes: Write[]): { entry: Entry; earlier: Entry }[] {
  return writes.flatMap(({ record: entry, earlier }) => {
    if (!earlier || !isKind(entryKind, entry) || !isKind(entryKind, earlier)) return [];
    const differs = entry.version !== earlier.version && DEBT_FIELDS.some((field) => entry[field] !== earlier[field]);
    return earlier.type === 'brokerage' && differs ? { entry, earlier } : [];
  });
}
