import type { Analysis, AnalysisChange, NewAnalysis } from '@tarazu/domain/content';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';
import type { AnalysisRow } from '#schema/content';

import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import {
  CALL_CORRECTION_MINUTES,
  CALL_FIELDS,
  dueDayOf,
  hasHorizonPassed,
  isCallLocked,
  isRangeInOrder,
} from '@tarazu/domain/content';
import { dayInIndia } from '@tarazu/domain/days';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { standardUnit } from '@tarazu/domain/units';
import { recordStaffAction } from '#features/accounts';
import { requireActiveCommodity } from '#features/catalogue';
import { levelsOn } from '#features/prices';
import { onlyRow } from '#platform/db';
import { analyses } from '#schema/content';
import { isForecast, toAnalysis } from './readAnalyses';
import { summarise } from './summary';
import { alterations, deedOf, refuseIfEditedSince, revision } from './writing';

type Subject = Pick<AnalysisRow, 'commodityId' | 'publishedAt'> & { horizonDays?: number | null };

/** Checks the commodity and, for a forecast, works out what it will be judged by. */
async function groundsOf(
  db: Database,
  { commodityId, publishedAt, horizonDays }: Subject,
): Promise<Partial<AnalysisRow>> {
  const { unit } = await requireActiveCommodity(db, commodityId);
  if (!horizonDays) return {};
  const [startLevel] = await levelsOn(db, [{ commodityId, date: dayInIndia(publishedAt) }]);
  return { unit: standardUnit(unit), dueOn: dueDayOf(publishedAt, horizonDays), startLevel };
}

function checkAlterations(stored: AnalysisRow, altered: AnalysisChange, now: Date): void {
  const altersCall = CALL_FIELDS.some((name) => name in altered);
  if (!isForecast(stored)) {
    if (altersCall) throw new Refusal('invalid', 'note_takes_no_call');
    return;
  }
  if (hasHorizonPassed(stored.dueOn, now)) throw new Refusal('conflict', 'forecast_ended');
  if ((altersCall || altered.commodityId) && isCallLocked(stored.publishedAt, now)) {
    throw new Refusal('conflict', 'forecast_call_locked', { params: { minutes: CALL_CORRECTION_MINUTES } });
  }
  if (!isRangeInOrder({ ...stored, ...altered }))
    throw new Refusal('invalid', 'forecast_range_reversed', { field: 'forecastHigh' });
}

export function changeAnalysis(
  platform: Platform,
  editor: Caller,
  id: string,
  change: AnalysisChange,
  seenEditedAt?: string | null,
): Promise<Analysis> {
  const now = platform.now();
  return platform.transaction(async (tx) => {
    const [found] = await tx.select().from(analyses).where(eq(analyses.id, id)).for('update');
    const stored = orNotFound(found);
    const altered = alterations(stored, change);
    if (Object.keys(altered).length === 0) return toAnalysis(stored, now);
    refuseIfEditedSince(stored, seenEditedAt);
    checkAlterations(stored, altered, now);

    const grounds = altered.commodityId || altered.horizonDays ? await groundsOf(tx, { ...stored, ...altered }) : {};
    const row = onlyRow(
      await tx
        .update(analyses)
        .set({ ...revision(altered, now), ...grounds })
        .where(eq(analyses.id, id))
        .returning(),
    );
    const { commodityId } = row;
    await recordStaffAction(tx, { action: `analysis_${deedOf(altered)}`, actorId: editor.id, at: now, commodityId });
    return toAnalysis(row, now);
  });
}

/** Sent again under the same id, it becomes an edit of the first. */
export async function publishAnalysis(
  platform: Platform,
  author: Caller,
  { id = randomUUID(), kind, seenEditedAt, ...fields }: NewAnalysis,
): Promise<Analysis> {
  const now = platform.now();
  const created = await platform.transaction(async (tx) => {
    const values = { ...fields, id, kind, authorId: author.id, publishedAt: now };
    const { commodityId, language = author.language, body } = fields;
    const [row] = await tx
      .insert(analyses)
      .values({ ...values, language, summary: summarise(body), ...(await groundsOf(tx, values)) })
      .onConflictDoNothing()
      .returning();
    if (row) await recordStaffAction(tx, { action: 'analysis_published', actorId: author.id, at: now, commodityId });
    return row;
  });
  return created ? toAnalysis(created, now) : changeAnalysis(platform, author, id, fields, seenEditedAt);
}
