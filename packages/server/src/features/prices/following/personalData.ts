import type { Database, Transaction } from '#platform/db';
import type { Exported } from '#schema/personalData';

import { eq } from 'drizzle-orm';

import { toRupees } from '@tarazu/domain/money';
import { commodities, mandis } from '#schema/catalogue';
import { priceAlerts, pricePins } from '#schema/prices';

type Link = 'id' | 'userId' | 'commodityId' | 'mandiId';

export async function exportPricesOf(
  db: Database,
  userId: string,
): Promise<{
  pins: Exported<typeof pricePins, Link>[];
  priceAlerts: Exported<typeof priceAlerts, Link | 'reached'>[];
}> {
  const names = { commodity: commodities.name, mandi: mandis.name };
  const pins = await db
    .select({ ...names, variety: pricePins.variety, createdAt: pricePins.createdAt })
    .from(pricePins)
    .innerJoin(commodities, eq(commodities.id, pricePins.commodityId))
    .leftJoin(mandis, eq(mandis.id, pricePins.mandiId))
    .where(eq(pricePins.userId, userId));
  const { variety, createdAt, direction, threshold } = priceAlerts;
  const alerts = await db
    .select({ ...names, variety, createdAt, direction, threshold })
    .from(priceAlerts)
    .innerJoin(commodities, eq(commodities.id, priceAlerts.commodityId))
    .leftJoin(mandis, eq(mandis.id, priceAlerts.mandiId))
    .where(eq(priceAlerts.userId, userId));
  return { pins, priceAlerts: alerts.map((alert) => ({ ...alert, threshold: toRupees(alert.threshold) })) };
}

export async function erasePricesOf(tx: Transaction, userId: string): Promise<void> {
  for (const table of [pricePins, priceAlerts]) await tx.delete(table).where(eq(table.userId, userId));
}
