import type { Database, Transaction } from '#platform/db';
import type { Exported } from '#schema/personalData';

import { eq, sql } from 'drizzle-orm';

import { toRupees } from '@tarazu/domain/money';
import { users } from '#schema/accounts';
import { commodities, mandis } from '#schema/catalogue';
import { priceAlerts, priceHomes, pricePins } from '#schema/prices';

type Link = 'id' | 'userId' | 'commodityId' | 'mandiId';

export async function exportPricesOf(
  db: Database,
  userId: string,
): Promise<{
  pins: Exported<typeof pricePins, Link>[];
  priceAlerts: Exported<typeof priceAlerts, Link | 'reached' | 'reachedVarieties'>[];
  cropsAndMandi: (Exported<typeof priceHomes, 'userId' | 'commodityIds'> & { mandi: string | null; crops: string[] })[];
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
  const crops = sql<
    string[]
  >`array(select ${commodities.name} from ${commodities} where ${commodities.id} = any(${priceHomes.commodityIds}))`;
  const cropsAndMandi = await db
    .select({ mandi: mandis.name, crops })
    .from(priceHomes)
    .innerJoin(users, eq(users.id, priceHomes.userId))
    .leftJoin(mandis, eq(mandis.id, users.mandiId))
    .where(eq(priceHomes.userId, userId));
  return {
    cropsAndMandi,
    pins,
    priceAlerts: alerts.map((alert) => ({ ...alert, threshold: toRupees(alert.threshold) })),
  };
}

export async function erasePricesOf(tx: Transaction, userId: string): Promise<void> {
  for (const table of [pricePins, priceAlerts, priceHomes]) await tx.delete(table).where(eq(table.userId, userId));
}
