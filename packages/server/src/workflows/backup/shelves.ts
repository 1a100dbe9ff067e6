import type { Day } from '@tarazu/domain/days';
import type { FileStore } from '#platform/files';

import { daysBetween } from '@tarazu/domain/days';
import { DELETION_DAYS } from '@tarazu/domain/moderation';

const PREFIX = 'nightly-';
const NAME = /^nightly-(\d{4}-\d\d-\d\d)\.tar\.gz(?:\.(incomplete|partial))?$/;

export const nightlyName = (day: Day): string => `${PREFIX}${day}.tar.gz`;

/**
 * A backup still holds people who were deleted after it, so it does not outlive the time promised for deletion, unless
 * it is the last whole one. Incomplete ones are counted apart, so that they push no whole one out.
 */
export async function pruneBackups(shelf: FileStore, keep: number, today: Day): Promise<void> {
  const places: Record<string, number> = { whole: keep, incomplete: keep };
  for (const name of (await shelf.list(PREFIX)).sort().reverse()) {
    const [, day, kind = 'whole'] = NAME.exec(name) ?? [];
    if (!day) continue;
    const left = places[kind] ?? 0;
    const isLastWhole = kind === 'whole' && left === keep;
    if (isLastWhole || (left > 0 && daysBetween(day, today) < DELETION_DAYS)) places[kind] = left - 1;
    else await shelf.remove(name);
  }
}
