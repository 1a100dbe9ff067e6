import type { Me, ProfileChange } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';

import { and, eq, isNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { meSchema, newUserSchema } from '@tarazu/domain/accounts';
import { requireKnownPlace } from '@tarazu/domain/districts';
import { parseOrRefuse } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { onlyRow } from '#platform/db';
import { users } from '#schema/accounts';

const ME_FIELDS = meSchema.keyof().options;

export function toMe({ hiddenAt, createdAt, ...user }: UserRow): Me {
  const times = { hiddenAt: hiddenAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
  return pick({ ...user, ...times, authId: user.id }, ME_FIELDS);
}

export async function getUser(db: Database, id: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return orNotFound(user);
}

/** A deleted user is not found. The lock leaves other transactions free to insert rows that refer to the user. */
export async function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('no key update');
  return orNotFound(user);
}

export async function findUserByContact(db: Database, contact: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.contact, contact));
  return user;
}

export async function findOrCreateUser(db: Database, contact: string, language: Language, now: Date): Promise<UserRow> {
  return db
    .insert(users)
    .values({ contact, language, createdAt: now })
    .onConflictDoUpdate({ target: users.contact, set: { contact } })
    .returning()
    .then(onlyRow);
}

/** The result must be a whole profile, so a new user sends every field at once. The language alone can always change. */
export async function changeProfile({ db, now }: Platform, id: string, change: ProfileChange): Promise<UserRow> {
  const user = await getUser(db, id);
  let values: Partial<UserRow> = { language: change.language ?? user.language };
  if (Object.keys(change).some((field) => field !== 'language')) {
    const merged = { ...user, acceptTerms: user.termsAcceptedAt !== null, ...change };
    const { acceptTerms, ...profile } = parseOrRefuse(newUserSchema, merged);
    requireKnownPlace(profile.state, profile.district);
    values = { ...profile, termsAcceptedAt: user.termsAcceptedAt ?? now() };
  }
  return db.update(users).set(values).where(eq(users.id, id)).returning().then(onlyRow);
}

export async function storeRating(
  db: Database,
  id: string,
  rating: Pick<UserRow, 'ratingAvg' | 'ratingCount'>,
): Promise<void> {
  await db.update(users).set(rating).where(eq(users.id, id));
}
