import type { Mandi, MandiInput } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { and, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { requireKnownPlace } from '@tarazu/domain/districts';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { onlyRow } from '#platform/db';
import { formerMandis, mandiJoins, mandis } from '#schema/catalogue';
import { mandiInHindi } from './drafts';
import { typedOr } from './hindi/writeInHindi';
import { mandiKey } from './identity/mandiNames';
import { unusedMandis } from './identity/unusedMandis';
import { loadCatalogue, lockCatalogue, readCatalogue } from './lists';
import { refuseTakenNames, renamed, withOtherNames } from './names';

async function findMandi(db: Database, id: string): Promise<Mandi | undefined> {
  return (await db.select().from(mandis).where(eq(mandis.id, id)))[0];
}

export async function getMandi(db: Database, id: string): Promise<Mandi> {
  return orNotFound(await findMandi(db, id));
}

/** For an id in a request's body. */
export async function requireActiveMandi(db: Database, id: string): Promise<Mandi> {
  const mandi = await findMandi(db, id);
  if (mandi?.active) return mandi;
  throw new Refusal('invalid', mandi ? 'mandi_inactive' : 'mandi_unknown', { field: 'mandiId' });
}

/** `requireActiveMandi` for a preview, which may name a known mandi that has no row yet. */
export async function requireUsableMandi(platform: Platform, id: string): Promise<Mandi> {
  const catalogue = await readCatalogue(platform);
  const unused = catalogue.mandisById.has(id) ? [] : unusedMandis(catalogue);
  return unused.find((mandi) => mandi.id === id) ?? requireActiveMandi(platform.db, id);
}

/** `requireActiveMandi` for a price, which may be a known mandi's first. */
export async function takeMandiIntoUse(tx: Transaction, id: string): Promise<Mandi> {
  if (!(await findMandi(tx, id))) {
    await lockCatalogue(tx);
    const known = unusedMandis(await loadCatalogue(tx)).find((mandi) => mandi.id === id);
    if (known) await tx.insert(mandis).values(known);
  }
  return requireActiveMandi(tx, id);
}

async function refuseNamesTakenInDistrict(
  db: Database,
  mandi: Omit<Mandi, 'id' | 'active'>,
  ownId?: string,
): Promise<void> {
  const neighbours = await db
    .select()
    .from(mandis)
    .where(and(eq(mandis.state, mandi.state), eq(mandis.district, mandi.district)));
  refuseTakenNames(
    mandi,
    neighbours.filter(({ id }) => id !== ownId),
    mandiKey,
    'mandi_name_taken',
  );
}

export function createMandi(platform: Platform, input: MandiInput, actorId: string | null = null): Promise<Mandi> {
  return platform.transaction(async (tx) => {
    requireKnownPlace(input.state, input.district);
    await lockCatalogue(tx);
    const values = withOtherNames(
      { ...input, ...typedOr(input.nameHi, mandiInHindi(input)) },
      input.otherNames ?? [],
      mandiKey,
    );
    await refuseNamesTakenInDistrict(tx, values);
    const mandi = onlyRow(await tx.insert(mandis).values(values).returning());
    await recordStaffAction(tx, { action: 'mandi_added', actorId, at: platform.now(), mandiId: mandi.id });
    return mandi;
  });
}

/** Call it with the catalogue locked. */
export async function updateMandi(tx: Transaction, id: string, change: Partial<MandiInput>): Promise<Mandi> {
  const before = await getMandi(tx, id);
  const mandi = renamed(before, change, mandiInHindi, mandiKey);
  await refuseNamesTakenInDistrict(tx, mandi, id);
  if (!isSamePlace(mandi, before)) {
    requireKnownPlace(mandi.state, mandi.district);
    await keepFormerPlace(tx, before, id);
  }
  await tx.update(mandis).set(mandi).where(eq(mandis.id, id));
  return mandi;
}

export function changeMandi(
  platform: Platform,
  id: string,
  change: Partial<MandiInput>,
  actorId: string,
): Promise<Mandi> {
  return platform.transaction(async (tx) => {
    await lockCatalogue(tx);
    await recordStaffAction(tx, { action: 'mandi_edited', actorId, at: platform.now(), mandiId: id });
    return updateMandi(tx, id, change);
  });
}

function isSamePlace(a: Mandi, b: Mandi): boolean {
  return a.state === b.state && a.district === b.district;
}

async function keepFormerPlace(tx: Transaction, { state, district, ...former }: Mandi, mandiId: string): Promise<void> {
  await tx
    .insert(formerMandis)
    .values(uniq(allNames(former)).map((name) => ({ state, district, name, mandiId })))
    .onConflictDoUpdate({ target: [formerMandis.state, formerMandis.district, formerMandis.name], set: { mandiId } });
}

/** The last step of a merge, once nothing else refers to the duplicate. */
export async function absorbMandi(tx: Transaction, duplicate: Mandi, kept: Mandi): Promise<Mandi> {
  const inheritedNames = isSamePlace(duplicate, kept) ? allNames(duplicate) : [];
  const merged = withOtherNames(
    { ...kept, nameHi: kept.nameHi ?? duplicate.nameHi },
    [...kept.otherNames, ...inheritedNames],
    mandiKey,
  );
  if (!isSamePlace(duplicate, kept)) await keepFormerPlace(tx, duplicate, kept.id);
  for (const table of [formerMandis, mandiJoins])
    await tx.update(table).set({ mandiId: kept.id }).where(eq(table.mandiId, duplicate.id));
  await tx.delete(mandis).where(eq(mandis.id, duplicate.id));
  await tx.update(mandis).set(merged).where(eq(mandis.id, kept.id));
  return merged;
}
