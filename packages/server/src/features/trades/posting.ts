import type { TradeEdit, TradeInput, TradeTerms } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { TradeRow } from '#schema/trades';

import { and, eq } from 'drizzle-orm';
import { isEqual, isUndefined, mapValues, omitBy } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { requireKnownPlace } from '@tarazu/domain/districts';
import { parseOrRefuse } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import {
  assertDeliveryDay,
  assertDivisible,
  assertLive,
  assertUnlocked,
  assertValidity,
  DEFAULT_PAYMENT_TERMS,
  DEFAULT_VALIDITY_DAYS,
  MAX_LIVE_TRADES,
  restateQuantity,
  tradeEditSchema,
  voidsOffers,
} from '@tarazu/domain/trades';
import { convertPrice, tradeUnit, unitsConvert } from '@tarazu/domain/units';
import { lockUser } from '#features/accounts';
import { getCommodity, requireActiveCommodity } from '#features/catalogue';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { trades } from '#schema/trades';
import { requireOwner } from './access';
import { announceEdit } from './alerts/announce';
import { refreshPanels } from './alerts/panels';
import { lockTrade, updateTrade } from './change';
import { tradeIsLiveOn } from './conditions';
import { searchWordsOf } from './market/search';
import { queueForMatching } from './savedSearches/matching';
import { moveTrades } from './status';
import { assertMayActForOthers, assertMayTrade } from './traders';
import { resetSeenPrices } from './watches/watches';

type Checked = Pick<TradeTerms, 'commodityId' | 'unit' | 'state' | 'district'>;

/** The fields that a request states, as they are stored. */
function statedTerms({ paymentTerms, ...rest }: TradeEdit, owner: UserRow): Partial<TradeTerms> {
  const stated = omitBy(rest, isUndefined);
  const terms = mapValues(stated, (value) => (value === '' ? null : value)) as Partial<TradeTerms>;
  if (paymentTerms !== undefined) terms.paymentTerms = paymentTerms || DEFAULT_PAYMENT_TERMS[owner.language];
  if (terms.inParts === false) terms.minQuantity = null;
  return terms;
}

/** A new unit restates the figures that the edit leaves out, so that they stay the same goods at the same price. */
function figuresInNewUnit({ quantity, minQuantity, pricePerUnit, unit }: TradeRow, edit: TradeEdit): TradeEdit {
  if (!edit.unit || !unitsConvert(unit, edit.unit)) return {};
  const restated = {
    quantity: restateQuantity(quantity, unit, edit.unit),
    minQuantity: minQuantity && restateQuantity(minQuantity, unit, edit.unit),
    pricePerUnit: toRupees(convertPrice(pricePerUnit, unit, edit.unit)),
  };
  return parseOrRefuse(
    tradeEditSchema,
    omitBy(restated, (_, field) => edit[field] !== undefined),
  );
}

async function assertCoherent(db: Database, { commodityId, unit, state, district }: Checked): Promise<void> {
  requireKnownPlace(state, district);
  const commodity = await getCommodity(db, commodityId);
  if (!unitsConvert(unit, commodity.unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
}

/** Returns the trade's id. */
export function postTrade(
  platform: Platform,
  ownerId: string,
  input: TradeInput,
  idempotencyKey?: string,
): Promise<string> {
  return platform.transaction(async (tx) => {
    const owner = await lockUser(tx, ownerId);
    assertMayTrade(owner);
    const owned = eq(trades.ownerId, ownerId);
    if (idempotencyKey) {
      const sameRequest = and(owned, eq(trades.idempotencyKey, idempotencyKey));
      const [first] = await tx.select({ id: trades.id }).from(trades).where(sameRequest);
      if (first) return first.id;
    }

    const today = todayOn(platform);
    const commodity = await requireActiveCommodity(tx, input.commodityId);
    const terms = {
      side: input.side,
      commodityId: commodity.id,
      quantity: input.quantity,
      pricePerUnit: input.pricePerUnit,
      unit: tradeUnit(commodity.unit),
      deliveryTerms: 'ex_warehouse' as const,
      state: owner.state ?? '',
      district: owner.district ?? '',
      paymentTerms: DEFAULT_PAYMENT_TERMS[owner.language],
      validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
      ...statedTerms({ inParts: false, ...input }, owner),
    };
    assertDivisible(terms);
    assertDeliveryDay(terms.deliverBy, today);
    assertValidity(terms.validUntil, today);
    if (terms.onBehalfOf) assertMayActForOthers(owner);
    await assertCoherent(tx, terms);
    if ((await tx.$count(trades, and(owned, tradeIsLiveOn(today)))) >= MAX_LIVE_TRADES) {
      throw new Refusal('conflict', 'live_trades_full', { params: { limit: MAX_LIVE_TRADES } });
    }

    const now = platform.now();
    const record = { ownerId, orgId: owner.orgId, idempotencyKey, createdAt: now, updatedAt: now };
    const { id } = await tx
      .insert(trades)
      .values({ ...terms, ...record, searchWords: searchWordsOf(terms) })
      .returning({ id: trades.id })
      .then(onlyRow);
    await refreshPanels(tx, [record]);
    await queueForMatching({ platform, tx }, id);
    return id;
  });
}

export function editTrade(platform: Platform, ownerId: string, id: string, edit: TradeEdit): Promise<void> {
  return platform.transaction(async (tx) => {
    const owner = await lockUser(tx, ownerId);
    assertMayTrade(owner);
    const before = await lockTrade(tx, id);
    const today = todayOn(platform);
    requireOwner(before, ownerId);
    assertLive(before, today);

    const stated = statedTerms({ inParts: before.inParts, ...edit, ...figuresInNewUnit(before, edit) }, owner);
    const terms = { ...before, ...stated };
    if (isEqual(terms, before)) return;
    assertUnlocked(before, terms);
    if (before.lastPartAt && !terms.inParts) throw new Refusal('conflict', 'trade_has_parts', { field: 'inParts' });
    assertDivisible(terms);
    if (terms.deliverBy !== before.deliverBy) assertDeliveryDay(terms.deliverBy, today);
    assertValidity(terms.validUntil, today);
    if (terms.onBehalfOf && terms.onBehalfOf !== before.onBehalfOf) assertMayActForOthers(owner);
    const sameCommodity = terms.commodityId === before.commodityId;
    if (!sameCommodity) await requireActiveCommodity(tx, terms.commodityId);
    await assertCoherent(tx, terms);

    // ₹5,600 a quintal restated as ₹56 a kg is no change of price, and another commodity's price is no comparison.
    const oldPrice = sameCommodity ? convertPrice(before.pricePerUnit, before.unit, terms.unit) : terms.pricePerUnit;
    const repriced = oldPrice !== terms.pricePerUnit;
    const restated = !sameCommodity || terms.unit !== before.unit;
    const now = platform.now();
    const after = await updateTrade(tx, id, {
      ...stated,
      ...(restated && { previousPrice: null, priceChangedAt: null }),
      ...(repriced && { previousPrice: oldPrice, priceChangedAt: now }),
      termsVersion: before.termsVersion + Number(voidsOffers(before, terms)),
      searchWords: searchWordsOf(terms),
      updatedAt: now,
    });
    await queueForMatching({ platform, tx }, id);
    if (restated) await resetSeenPrices(tx, id, oldPrice);
    await announceEdit({ platform, tx, actorId: ownerId }, after, {
      repriced,
      redated: terms.validUntil !== before.validUntil,
      transformed: !sameCommodity || terms.side !== before.side,
      offersVoided: after.termsVersion !== before.termsVersion,
    });
  });
}

export function closeTrade(platform: Platform, ownerId: string, id: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const trade = await lockTrade(tx, id);
    requireOwner(trade, ownerId);
    assertLive(trade, todayOn(platform));
    await moveTrades({ platform, tx, actorId: ownerId }, [trade], { status: 'closed' });
  });
}
