import type { PriceAlert, PricePin } from '@tarazu/domain/prices';
import type { Database, Transaction } from '#platform/db';

import { eq } from 'drizzle-orm';

import { toRupees } from '@tarazu/domain/money';
import { commodities, mandis } from '#schema/catalogue';
import { priceAlerts, pricePins } from '#schema/prices';

type ExportedPin = Pick<PricePin, 'variety'> & { commodity: string; mandi: string | null; createdAt: Date };
type ExportedAlert = ExportedPin & Pick<PriceAlert, 'direction' | 'threshold'>;

export async function exportPricesOf(
  db: Database,
  userId: string,
): Promise<{ pins: ExportedPin[]; priceAlerts: ExportedAlert[] }> {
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
