import type { CommodityNames } from '@tarazu/domain/books';
import type { Transaction } from '#platform/db';

import { pick } from 'es-toolkit';

import { withIdReplaced } from '@tarazu/domain/books';
import { getCommodity } from '#features/catalogue';
import { refersTo } from '#schema/books';
import { reviseInAllBooks } from './writing';

export async function moveSaudasToCommodity(tx: Transaction, fromId: string, toId: string): Promise<void> {
  const commodity: CommodityNames = pick(await getCommodity(tx, toId), ['name', 'nameHi']);
  await reviseInAllBooks(tx, refersTo(fromId), (record) => ({
    ...withIdReplaced(record, fromId, toId),
    ...('commodity' in record && { commodity }),
  }));
}
