import type { Closure, ClosuresQuery, HolidayInput, WeeklyClosing } from '@tarazu/domain/desk';
import type { Page } from '@tarazu/domain/input';
import type { Catalogue } from '#features/catalogue';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Reporter } from '../reporters';
import type { ClosureRow } from './calendars';

import { and, eq, exists, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { pick, sortBy } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { WEEKDAYS } from '@tarazu/domain/desk';
import { orNotFound } from '@tarazu/domain/messages';
import { PERIOD_DAYS } from '@tarazu/domain/prices';
import { recordStaffAction } from '#features/accounts';
import { readCatalogue, requireActiveMandi } from '#features/catalogue';
import { todayOn } from '#platform';
import { lockName, onlyRow } from '#platform/db';
import { pageOfList } from '#platform/http';
import { closures } from '#schema/desk';
import { isOwnMandi, requireOwnMandis } from '../reporters';
import { holidayOf, isInForceFrom } from './calendars';

const isWeekly = isNotNull(closures.weekdays);

function toClosure({ mandisById }: Catalogue, row: ClosureRow): Closure {
  const mandi = mandisById.get(row.mandiId ?? '');
  return {
    id: row.id,
    mandi: mandi ? pick(mandi, ['id', 'name', 'nameHi']) : null,
    state: mandi?.state ?? row.state,
    weekdays: row.weekdays,
    holiday: holidayOf(row),
  };
}

/** Holidays from last week's on, by date, and then weekly closing days, the widest places first. */
export async function listClosures(
  platform: Platform,
  reporter: Reporter,
  query: ClosuresQuery,
): Promise<Page<Closure>> {
  const catalogue = await readCatalogue(platform);
  const isOwn = isOwnMandi(reporter, closures.mandiId);
  const rows = await platform.db
    .select()
    .from(closures)
    .where(
      and(isInForceFrom(addDays(todayOn(platform), -PERIOD_DAYS.week)), isOwn && or(isOwn, isNull(closures.mandiId))),
    );
  const states = query.state ? [query.state] : reporter.mandiLimit?.map((id) => catalogue.mandisById.get(id)?.state);
  const wanted = rows
    .map((row) => toClosure(catalogue, row))
    .filter(({ state }) => !states || !state || states.includes(state));
  return pageOfList(
    sortBy(wanted, [
      ({ holiday }) => !holiday,
      ({ holiday }) => holiday?.from,
      ({ state }) => state ?? '',
      ({ mandi }) => mandi?.name ?? '',
      'id',
    ]),
    query,
  );
}

/** It replaces the place's weekly days, or its holiday that starts on the same day. */
async function saveClosure(platform: Platform, actor: Reporter, input: typeof closures.$inferInsert): Promise<Closure> {
  const { mandiId = null, firstDay = null } = input;
  const state = mandiId ? null : (input.state ?? null);
  requireOwnMandis(actor, [mandiId]);
  const row = await platform.transaction(async (tx) => {
    await lockName(tx, 'closures');
    if (mandiId) await requireActiveMandi(tx, mandiId);
    await tx
      .delete(closures)
      .where(
        sql`(${closures.mandiId}, ${closures.state}, ${closures.firstDay}) is not distinct from (${mandiId}::uuid, ${state}::text, ${firstDay}::date)`,
      );
    await recordStaffAction(tx, { action: 'closure_set', actorId: actor.id, at: platform.now(), mandiId });
    return onlyRow(
      await tx
        .insert(closures)
        .values({ ...input, state })
        .returning(),
    );
  });
  return toClosure(await readCatalogue(platform), row);
}

export function setWeeklyClosing(
  platform: Platform,
  actor: Reporter,
  { weekdays, ...place }: WeeklyClosing,
): Promise<Closure> {
  return saveClosure(platform, actor, { ...place, weekdays: WEEKDAYS.filter((day) => weekdays.includes(day)) });
}

export function addHoliday(
  platform: Platform,
  actor: Reporter,
  { from, to, nameHi, ...rest }: HolidayInput,
): Promise<Closure> {
  return saveClosure(platform, actor, { ...rest, nameHi: nameHi || null, firstDay: from, lastDay: to });
}

export function removeClosure(platform: Platform, actor: Reporter, id: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const { mandiId } = orNotFound((await tx.delete(closures).where(eq(closures.id, id)).returning())[0]);
    requireOwnMandis(actor, [mandiId]);
    await recordStaffAction(tx, { action: 'closure_removed', actorId: actor.id, at: platform.now(), mandiId });
  });
}

/** For a merge. The kept mandi's weekly days stand, if it has any. */
export async function moveClosures(tx: Transaction, fromId: string, intoId: string): Promise<void> {
  const isMoved = eq(closures.mandiId, fromId);
  const keptWeek = tx
    .select()
    .from(closures)
    .where(and(eq(closures.mandiId, intoId), isWeekly));
  await tx.delete(closures).where(and(isMoved, isWeekly, exists(keptWeek)));
  await tx.update(closures).set({ mandiId: intoId }).where(isMoved);
}
