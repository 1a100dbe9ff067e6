import type { Mandi } from '@tarazu/domain/catalogue';
import type { Database, Transaction } from '#platform/db';
import type { MandiAddress } from '../placeNames';

import { inArray } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';

import { isState } from '@tarazu/domain/places';
import { updateAll } from '#platform/db';
import { mandis } from '#schema/catalogue';
import { staffActions } from '#schema/moderation';
import { mandiInHindi } from '../drafts';
import { knownAs, knownMandiAt } from '../identity/knownMandis';
import { likenessKey, mayBeOne } from '../identity/likeness';
import { tidyMandiName } from '../identity/mandiNames';
import { lockCatalogue } from '../lists';
import { addressKey, recogniseDistrict } from '../placeNames';

interface Split {
  duplicate: Mandi;
  kept: Mandi;
  /** Else they are one only if they never priced the same day. */
  isSure: boolean;
}

async function namedByAdmins(db: Database): Promise<Set<string | null>> {
  const { mandiId, action } = staffActions;
  const rows = await db
    .selectDistinct({ mandiId })
    .from(staffActions)
    .where(inArray(action, ['mandi_added', 'mandi_edited', 'join_taken_back']));
  return new Set(rows.map((row) => row.mandiId));
}

/** Where an import would put it today. */
function presentAddress(mandi: Mandi): MandiAddress {
  const district = (isState(mandi.state) && recogniseDistrict(mandi.state, mandi.district)) || mandi.district;
  return knownAs({ ...mandi, district }) ?? { name: tidyMandiName(mandi.name), state: mandi.state, district };
}

/** The mandis that imports added a second time. */
export async function findSplitMandis(db: Database): Promise<Split[]> {
  const byAdmins = await namedByAdmins(db);
  const stored = (await db.select().from(mandis).orderBy(mandis.name, mandis.district)).map((mandi) => ({
    mandi,
    address: presentAddress(mandi),
  }));
  const bestFirst = sortBy(stored, [
    ({ mandi }) => !byAdmins.has(mandi.id),
    ({ address }) => !knownMandiAt(address),
    ({ mandi, address }) => addressKey(mandi) !== addressKey(address),
  ]);
  return Object.values(groupBy(bestFirst, ({ address }) => address.state + likenessKey(address.name))).flatMap(
    (alike) => {
      const distinct: typeof alike = [];
      return alike.flatMap(({ mandi, address }) => {
        const same = distinct.find((other) => addressKey(other.address) === addressKey(address));
        const likely = distinct.filter(
          (other) => mayBeOne(other.address, address) && !(knownMandiAt(other.address) && knownMandiAt(address)),
        );
        const kept = same ?? (likely.length === 1 ? likely[0] : undefined);
        if (kept && !byAdmins.has(mandi.id)) return { duplicate: mandi, kept: kept.mandi, isSure: kept === same };
        distinct.push({ mandi, address });
        return [];
      });
    },
  );
}

/** Once none is split: gives what imports added its present name and district, and every mandi a Hindi name. */
export async function updateMandis(tx: Transaction): Promise<void> {
  await lockCatalogue(tx);
  const byAdmins = await namedByAdmins(tx);
  const updated = (await tx.select().from(mandis)).map((mandi) => {
    const { name, state, district } = byAdmins.has(mandi.id) ? mandi : presentAddress(mandi);
    return { ...mandi, name, district, ...(mandi.needsHindiName && mandiInHindi({ name, state, district })) };
  });
  await tx.execute(updateAll(mandis, ['id'], ['name', 'district', 'nameHi', 'needsHindiName'], updated));
}
