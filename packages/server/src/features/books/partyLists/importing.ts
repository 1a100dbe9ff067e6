import type { Language } from '@tarazu/domain/format';
import type { PartyListReport } from '@tarazu/domain/partyLists';
import type { OpenBook } from '../access';
import type { PartyLine } from './read';

import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import {
  acting,
  balanceTotals,
  importParties,
  isListedParty,
  partyKind,
  partyNameKey,
  refuseTooManyParties,
} from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { readerOf } from '../shelf';
import { writeBook } from '../writing';

/** Few enough that nobody is held up. A file that was cut short is completed by sending it again. */
const PARTIES_PER_STEP = 750;

type Plan = Pick<PartyListReport, 'added' | 'skipped'>;

/** A party that is in the books already is left as it is, so importing a file twice doubles no balance. */
async function planImport(book: OpenBook, lines: PartyLine[], language: Language): Promise<Plan> {
  const held = (await readerOf(book).all(partyKind)).filter(isListedParty);
  const heldKeys = new Set(held.map(({ name }) => partyNameKey(name)));
  const keyed = lines.map(({ name, line }) => [partyNameKey(name), line] as const);
  const [lastLines, firstLines] = [new Map(keyed), new Map([...keyed].reverse())];
  const plan: Plan = { added: [], skipped: [] };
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

export async function importPartyLines(
  book: OpenBook,
  lines: PartyLine[],
  { dryRun, language }: { dryRun: boolean; language: Language },
): Promise<Omit<PartyListReport, 'reading'>> {
  const plan = await planImport(book, lines, language);
  const totals = balanceTotals(plan.added.map(({ openingBalance }) => openingBalance));
  if (dryRun) return { ...plan, totals };

  const importId = randomUUID();
  for (const parties of chunk(plan.added, PARTIES_PER_STEP)) {
    await book.platform.engine.giveWay();
    await writeBook(book, [acting(importParties, { parties, importId })]);
  }
  return { ...plan, totals, importId };
}
