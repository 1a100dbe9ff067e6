import type { MandiLimit } from '@tarazu/domain/accounts';
import type { Additions } from '#features/catalogue';
import type { Database } from '#platform/db';
import type { Vet } from './fileRows';

import { mayReportOn } from '@tarazu/domain/accounts';
import { followsHabit, inQuintals } from '@tarazu/domain/desk';
import { MAX_PRICE_RUPEES } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { readHabits } from '../held/quotedUnits';
import { fault } from '../reasons';

/** Applies what the desk knows of a row's mandi: who may report on it, and the unit that it really quotes in. */
export async function createVet(db: Database, mandiLimit: MandiLimit): Promise<Vet> {
  const habitFor = await readHabits(db);
  return (row) => {
    if (!mayReportOn(mandiLimit, row.mandiId)) return fault('row_mandi_not_yours', 'mandi');
    const habit = habitFor(row);
    if (!habit || !followsHabit(row.modalPrice, habit)) return row;
    if (habit.unit === 'piece') return { code: 'row_quoted_by_piece' };
    const converted = inQuintals({ ...row, quotedIn: habit.unit }, habit.unit);
    return toRupees(converted.maxPrice) > MAX_PRICE_RUPEES ? fault('row_number_out_of_range', 'max') : converted;
  };
}

/** A local agent's file changes nothing in the lists that concerns other mandis. */
export function additionsWithin(mandiLimit: MandiLimit, additions: Additions): Additions {
  if (!mandiLimit) return additions;
  return { ...additions, mandis: [], joins: additions.joins?.filter(({ mandiId }) => mandiLimit.includes(mandiId)) };
}
