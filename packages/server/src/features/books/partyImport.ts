import type { PartyImport } from '@tarazu/domain/books';
import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { PartyLine } from './partyList';

import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import { partyNameKey, refuseTooManyParties } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { ledgerParties } from '#schema/books';
import { writeBook } from './book';
import { unmergedPartiesOf } from './parties';
import { readPartyList } from './partyList';
import { toPartyRow } from './records';

const ROWS_PER_INSERT = 1000;

/** A party that is in the books already is left as it is, so importing a file twice doubles no balance. */
async function planImport(db: Database, userId: string, lines: PartyLine[], language: Language): Promise<PartyImport> {
  const held = await db.select({ key: ledgerParties.nameKey }).from(ledgerParties).where(unmergedPartiesOf(userId));
  const heldKeys = new Set(held.map(({ key }) => key));
  const keyed = lines.map(({ name, line }) => [partyNameKey(name), line] as const);
  const [lastLines, firstLines] = [new Map(keyed), new Map([...keyed].reverse())];
  const plan: PartyImport = { added: [], skipped: [] };
  const skip = ({ line, name }: PartyLine, refusal: Refusal): number =>
    plan.skipped.push({ line, name, code: refusal.code, message: refusal.messageIn(language) });

  for (const item of lines) {
    const key = partyNameKey(item.name);
    // Two lines of one name may be two people or two bills of one, so neither is taken.
    const twin = [firstLines.get(key), lastLines.get(key)].find((line) => line !== item.line);
    if ('refusal' in item) skip(item, item.refusal);
    else if (heldKeys.has(key)) skip(item, new Refusal('conflict', 'party_name_taken'));
    else if (twin) skip(item, new Refusal('conflict', 'party_row_repeated', { params: { line: twin } }));
    else plan.added.push(item.party);
  }
  refuseTooManyParties(held.length + plan.added.length);
  return plan;
}

export async function importParties(
  platform: Platform,
  userId: string,
  file: File,
  { dryRun, language }: { dryRun: boolean; language: Language },
): Promise<PartyImport> {
  const text = await file.text();
  if (text.includes('\ufffd')) throw new Refusal('invalid', 'party_file_not_text');
  const lines = readPartyList(text);

  if (dryRun) return planImport(platform.db, userId, lines, language);

  let plan: PartyImport = { added: [], skipped: [] };
  await writeBook(platform, userId, undefined, async (book) => {
    plan = await planImport(book.tx, userId, lines, language);
    const rows = plan.added.map((party) => toPartyRow(book, { ...party, id: randomUUID(), version: randomUUID() }));
    for (const batch of chunk(rows, ROWS_PER_INSERT)) await book.tx.insert(ledgerParties).values(batch);
  });
  return plan;
}
