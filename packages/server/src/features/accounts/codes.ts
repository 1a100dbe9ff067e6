import type { CodeProof } from '@tarazu/domain/accounts';
import type { MessageCode } from '@tarazu/domain/messages';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { randomInt } from 'node:crypto';

import { eq, gt, sql } from 'drizzle-orm';

import { CODE_LENGTH, CODE_MINUTES, CODE_TRIES } from '@tarazu/domain/accounts';
import { addMinutes } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { sha256 } from '#platform/hash';
import { signInCodes } from '#schema/accounts';

function hashCode({ contact, code }: CodeProof): string {
  return sha256(`${contact} ${code}`);
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Makes this the contact's one valid code. */
export async function issueCode(db: Database, contact: string, now: Date, code = newCode()): Promise<string> {
  const fresh = { codeHash: hashCode({ contact, code }), expiresAt: addMinutes(now, CODE_MINUTES) };
  const wrongTries = sql`case when ${gt(signInCodes.triesLapseAt, now)} then ${signInCodes.wrongTries} else 0 end`;
  await db
    .insert(signInCodes)
    .values({ contact, ...fresh, triesLapseAt: now })
    .onConflictDoUpdate({ target: signInCodes.contact, set: { ...fresh, wrongTries } });
  return code;
}

/** Uses the code up, or refuses with the reason. It makes no user and no session. */
export async function proveContact(platform: Platform, proof: CodeProof): Promise<void> {
  const now = platform.now();
  const ofContact = eq(signInCodes.contact, proof.contact);

  // The refusal is thrown after the commit, or it would roll back the count of wrong tries.
  const fault = await platform.transaction(async (tx): Promise<MessageCode | null> => {
    const [issued] = await tx.select().from(signInCodes).where(ofContact).for('update');
    if (!issued || issued.expiresAt <= now) return 'code_expired';
    if (issued.wrongTries >= CODE_TRIES) return 'code_locked';
    if (issued.codeHash === hashCode(proof)) {
      await tx.delete(signInCodes).where(ofContact);
      return null;
    }
    await tx
      .update(signInCodes)
      .set({ wrongTries: issued.wrongTries + 1, triesLapseAt: addMinutes(now, CODE_MINUTES) })
      .where(ofContact);
    return 'code_wrong';
  });
  if (fault) throw new Refusal('unauthenticated', fault, { field: 'code', params: { minutes: CODE_MINUTES } });
}
