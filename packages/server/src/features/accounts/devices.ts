import type { DeviceSession, Passkey } from '@tarazu/domain/accounts';
import type { SQL } from 'drizzle-orm';
import type { Database, Transaction } from '#platform/db';

import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { sessionChannel } from '#platform/events';
import { passkeys, sessions } from '#schema/accounts';
import { endSessions } from './sessions';

export async function listPasskeys(db: Database, userId: string): Promise<Passkey[]> {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.createdAt))
    .limit(MAX_PAGE_SIZE);
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  }));
}

export async function removePasskey(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
}

export async function listSessions(db: Database, userId: string, currentId: string): Promise<DeviceSession[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(eq(sessions.id, currentId)), desc(sessions.lastSeenAt))
    .limit(MAX_PAGE_SIZE);
  return rows.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastSeenAt: lastSeenAt.toISOString(),
    current: id === currentId,
  }));
}

/** A device that is signed out from afar may be lost, and must not be able to sign itself in again. */
async function removePasskeysOn(db: Database, userId: string, whichSessions: SQL): Promise<void> {
  const theirs = db
    .select({ id: sessions.passkeyId })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), whichSessions));
  await db.delete(passkeys).where(inArray(passkeys.id, theirs));
}

export async function endOtherSessions(tx: Transaction, userId: string, currentId: string): Promise<void> {
  await removePasskeysOn(tx, userId, ne(sessions.id, currentId));
  const ended = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, currentId)))
    .returning({ id: sessions.id });
  for (const { id } of ended) tx.publish([sessionChannel(id)], { type: 'session.ended' });
}

export async function signOutDevice(tx: Transaction, userId: string, sessionId: string): Promise<void> {
  await removePasskeysOn(tx, userId, eq(sessions.id, sessionId));
  await endSessions(tx, userId, sessionId);
}
