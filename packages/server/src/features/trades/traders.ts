import type { Language } from '@tarazu/domain/format';
import type { Trader } from '@tarazu/domain/trades';
import type { UserRow } from '#schema/accounts';
import type { TrackRecord } from './trackRecords';

import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { translator } from '@tarazu/domain/languages';
import { Refusal } from '@tarazu/domain/messages';
import { isActive } from '#features/accounts';
import { users } from '#schema/accounts';
import { trackRecordColumns } from './trackRecords';

const accountColumns = pick(getTableColumns(users), [
  'id',
  'name',
  'roleType',
  'ratingAvg',
  'ratingCount',
  'hiddenAt',
  'suspendedAt',
  'deletedAt',
]);
type AccountRow = Pick<UserRow, keyof typeof accountColumns>;

export const traderColumns = { ...accountColumns, ...trackRecordColumns };
export type TraderRow = AccountRow & TrackRecord;

export function hasProfile(user: AccountRow): boolean {
  return user.name !== null && isActive(user);
}

/** Someone who has asked for deletion is still named to those with whom they have a deal to finish. */
export function toTrader(user: TraderRow, language: Language, sharesDeal: boolean): Trader {
  const { id, name, roleType, ratingAvg, ratingCount, dealsFulfilled, dealsFailed } = user;
  if (name === null || (user.hiddenAt && !sharesDeal)) {
    return {
      id,
      name: translator(language)('common.deletedUser'),
      roleType: null,
      ratingAvg: 0,
      ratingCount: 0,
      dealsFulfilled: 0,
      dealsFailed: 0,
      hasProfile: false,
    };
  }
  return { id, name, roleType, ratingAvg, ratingCount, dealsFulfilled, dealsFailed, hasProfile: hasProfile(user) };
}

export function assertMayTrade(user: AccountRow): void {
  if (!hasProfile(user)) throw new Refusal('forbidden', user.hiddenAt ? 'trading_stopped' : 'not_allowed');
}

export function assertMayActForOthers(user: AccountRow): void {
  if (user.roleType !== 'broker') throw new Refusal('invalid', 'brokers_only', { field: 'onBehalfOf' });
}
