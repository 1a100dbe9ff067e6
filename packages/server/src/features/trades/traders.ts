import type { Language } from '@tarazu/domain/format';
import type { Trader } from '@tarazu/domain/trades';
import type { UserRow } from '#schema/accounts';

import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { translator } from '@tarazu/domain/languages';
import { Refusal } from '@tarazu/domain/messages';
import { isActive } from '#features/accounts';
import { users } from '#schema/accounts';

export const traderColumns = pick(getTableColumns(users), [
  'id',
  'name',
  'roleType',
  'ratingAvg',
  'ratingCount',
  'hiddenAt',
  'suspendedAt',
  'deletedAt',
]);
export type TraderRow = Pick<UserRow, keyof typeof traderColumns>;

export function hasProfile(user: TraderRow): boolean {
  return user.name !== null && isActive(user);
}

/** Someone who has asked for deletion is still named to those with whom they have a deal to finish. */
export function toTrader(user: TraderRow, language: Language, sharesDeal: boolean): Trader {
  const { id, name, roleType, ratingAvg, ratingCount } = user;
  if (name === null || (user.hiddenAt && !sharesDeal)) {
    return {
      id,
      name: translator(language)('common.deletedUser'),
      roleType: null,
      ratingAvg: 0,
      ratingCount: 0,
      hasProfile: false,
    };
  }
  return { id, name, roleType, ratingAvg, ratingCount, hasProfile: hasProfile(user) };
}

export function assertMayTrade(user: TraderRow): void {
  if (!hasProfile(user)) throw new Refusal('forbidden', user.hiddenAt ? 'trading_stopped' : 'not_allowed');
}

export function assertMayActForOthers(user: TraderRow): void {
  if (user.roleType !== 'broker') throw new Refusal('invalid', 'brokers_only', { field: 'onBehalfOf' });
}
