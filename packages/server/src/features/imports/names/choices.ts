import type { NameChoice, NameFinding, NameKind } from '@tarazu/domain/imports';
import type { Transaction } from '#platform/db';

import { eq } from 'drizzle-orm';

import { idField, parseOrRefuse } from '@tarazu/domain/input';
import { stateField } from '@tarazu/domain/places';
import { requireActiveCommodity, takeMandiIntoUse } from '#features/catalogue';
import { nameChoices } from '#schema/imports';

async function requireTarget(tx: Transaction, kind: NameKind, target: string): Promise<string> {
  if (kind === 'state') return parseOrRefuse(stateField, target);
  const requireActive = kind === 'mandi' ? takeMandiIntoUse : requireActiveCommodity;
  return (await requireActive(tx, parseOrRefuse(idField, target))).id;
}

/** The choices hold for every later file too. */
export async function rememberChoices(tx: Transaction, choices: NameChoice[], names: NameFinding[]): Promise<void> {
  const kinds = new Map(names.map(({ key, kind }) => [key, kind]));
  for (const choice of choices) {
    const { key } = choice;
    const kind = kinds.get(key);
    // The name has been added to the catalogue since the choice was made.
    if (!kind) continue;
    if (choice.action === 'forget') {
      await tx.delete(nameChoices).where(eq(nameChoices.key, key));
      continue;
    }
    const set =
      choice.action === 'map'
        ? { target: await requireTarget(tx, kind, choice.target), variety: choice.variety ?? '' }
        : { target: null, variety: '' };
    await tx
      .insert(nameChoices)
      .values({ key, ...set })
      .onConflictDoUpdate({ target: nameChoices.key, set });
  }
}
