import type { Mandi, MandiJoin } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Catalogue, Join } from '../lists';

import { and, eq } from 'drizzle-orm';

import { orNotFound } from '@tarazu/domain/messages';
import { distanceKm } from '@tarazu/domain/places';
import { recordStaffAction } from '#features/accounts';
import { onlyRow } from '#platform/db';
import { formerMandis, mandiJoins, mandis } from '#schema/catalogue';
import { draftMandi } from '../drafts';
import { loadCatalogue, lockCatalogue } from '../lists';
import { addressKey } from '../placeNames';
import { districtCentre } from '../positions';
import { mandiKey } from './mandiNames';

export function listJoins({ joins, mandisById }: Catalogue, confirmed: boolean): MandiJoin[] {
  return joins.flatMap(({ mandiId, ...join }) => {
    const mandi = mandisById.get(mandiId);
    if (!mandi || join.isConfirmed !== confirmed) return [];
    const [from, to] = [join, mandi].map(({ state, district }) => districtCentre(state, district));
    return { ...join, mandi, districtsApartKm: from && to ? Math.round(distanceKm(from, to)) : null };
  });
}

export function confirmJoin(platform: Platform, id: string, actorId: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const [join] = await tx.update(mandiJoins).set({ isConfirmed: true }).where(eq(mandiJoins.id, id)).returning();
    const { mandiId } = orNotFound(join);
    await recordStaffAction(tx, { action: 'join_confirmed', actorId, at: platform.now(), mandiId });
  });
}

/** So that the address no longer leads to the mandi that it was joined to. */
async function disown(tx: Transaction, joined: Mandi, join: Join): Promise<void> {
  const otherNames = joined.otherNames.filter((name) => mandiKey(name) !== mandiKey(join.name));
  await tx.update(mandis).set({ otherNames }).where(eq(mandis.id, joined.id));
  const former = await tx.delete(formerMandis).where(eq(formerMandis.mandiId, joined.id)).returning();
  const others = former.filter((address) => addressKey(address) !== addressKey(join));
  if (others.length > 0) await tx.insert(formerMandis).values(others);
}

/** The first step of taking a join back: its address becomes a mandi, which later files go to. Safe to run again. */
export async function giveJoinItsOwnMandi(tx: Transaction, id: string): Promise<{ joined: Mandi; own: Mandi }> {
  await lockCatalogue(tx);
  const { joins, mandisById, mandiAt } = await loadCatalogue(tx);
  const join = orNotFound(joins.find((each) => each.id === id));
  const joined = orNotFound(mandisById.get(join.mandiId));
  const there = mandiAt(join);
  if (there && (there !== joined || addressKey(joined) === addressKey(join))) return { joined, own: there };

  await disown(tx, joined, join);
  const own = draftMandi(join);
  await tx.insert(mandis).values(own);
  return { joined, own };
}

export async function forgetJoin(db: Database, id: string): Promise<void> {
  await db.delete(mandiJoins).where(eq(mandiJoins.id, id));
}

/** Returns its id. */
export async function recordJoin(db: Database, join: Omit<Join, 'id'>): Promise<string> {
  const { name, district, mandiId } = mandiJoins;
  const [recorded] = await db
    .select()
    .from(mandiJoins)
    .where(and(eq(name, join.name), eq(district, join.district), eq(mandiId, join.mandiId)));
  return (recorded ?? onlyRow(await db.insert(mandiJoins).values(join).returning())).id;
}
