import type { PartyImport } from '@tarazu/domain/books';
import type { Language } from '@tarazu/domain/format';
import type { OpenBook } from './access';
import type { PartyLine } from './partyList';

import { randomUUID } from 'node:crypto';

import {
  acting,
  importParties,
  isListedParty,
  partyKind,
  partyNameKey,
  refuseTooManyParties,
} from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { readPartyList } from './partyList';
import { readerOf } from './shelf';
import { writeBook } from './writing';

/** A party that is in the books already is left as it is, so importing a file twice doubles no balance. */
async function planImport(book: OpenBook, lines: PartyLine[], language: Language): Promise<PartyImport> {
  const held = (await readerOf(book).all(partyKind)).filter(isListedParty);
  const heldKeys = new Set(held.map(({ name }) => partyNameKey(name)));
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

export async function importPartyFile(
  book: OpenBook,
  file: File,
  { dryRun, language }: { dryRun: boolean; language: Language },
): Promise<PartyImport> {
  const text = await file.text();
  if (text.includes('\ufffd')) throw new Refusal('invalid', 'party_file_not_text');
  const plan = await planImport(book, readPartyList(text), language);
  if (dryRun) return plan;

  const importId = randomUUID();
  await writeBook(book, [acting(importParties, { parties: plan.added })], importId);
  return { ...plan, importId };
}
