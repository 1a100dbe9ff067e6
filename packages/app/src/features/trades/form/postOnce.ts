import type { TradeDetail, TradeValues } from '@tarazu/domain/trades';
import type { WritableAtom } from 'nanostores';

import { isLive } from '@tarazu/domain/trades';
import { isRefused } from '#api';
import { newId } from '#platform/ids';
import { editTrade, postTrade } from '#queries/trades';
import { changesTo, valuesOf } from './values';

/** Holds a form's idempotency key for as long as its post may have been stored although no reply came. */
export type PostKey = Pick<WritableAtom<string | null>, 'get' | 'set'>;

async function postAfresh($key: PostKey, values: TradeValues): Promise<TradeDetail> {
  const key = newId();
  $key.set(key);
  try {
    return await postTrade(values, key);
  } catch (error) {
    if (isRefused(error)) $key.set(null);
    throw error;
  }
}

async function postAgain($key: PostKey, key: string, values: TradeValues, isResumed: boolean): Promise<TradeDetail> {
  const first = await postTrade(values, key);
  const isOtherGoods = first.side !== values.side || first.commodityId !== values.commodityId;
  if (!isLive(first.status) || (isResumed && isOtherGoods)) return postAfresh($key, values);

  const { inParts = false, validUntil = first.validUntil } = values;
  const changes = changesTo(valuesOf(first), { ...values, inParts, validUntil });
  return Object.keys(changes).length > 0 ? editTrade(first.id, changes) : first;
}

/**
 * One form makes one trade: what is changed between a lost reply and the next try becomes an edit. Only a draft that
 * `isResumed` on a later visit, and turned to other goods, is another trade.
 */
export async function postOnce($key: PostKey, values: TradeValues, isResumed: boolean): Promise<TradeDetail> {
  const key = $key.get();
  const trade = await (key ? postAgain($key, key, values, isResumed) : postAfresh($key, values));
  $key.set(null);
  return trade;
}
