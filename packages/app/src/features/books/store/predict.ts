import type { Entry, Party, Sauda } from '@tarazu/domain/books';
import type { BookChange, ChangeOf } from './changes';
import type { Draft } from './pages';

import { omit } from 'es-toolkit';

import { brokerageEntry, brokerageEntryId, mergedParties, SAUDA_SIDES, writtenEntry } from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { fileRecords } from './filing';
import { ledgerPage, OVERVIEW } from './pages';
import { entryInLedger, findSauda, partiesNamed, partyOf } from './reading';

const asPending = <Record>(record: Record): Record & { pending: true } => ({ ...record, pending: true });

async function addParty(draft: Draft, party: Party, namesake?: boolean): Promise<string> {
  const { parties } = await draft.read(OVERVIEW);
  if (parties[party.id]) return partyOf(parties, party.id)?.id ?? party.id;

  const mergedIntoId = namesake ? undefined : partiesNamed(parties, party.name)[0]?.id;
  await fileRecords(draft, { parties: [asPending({ ...party, mergedIntoId })] });
  return mergedIntoId ?? party.id;
}

async function placeParty(draft: Draft, id: string, name: string | null | undefined): Promise<string> {
  if (name) return addParty(draft, { id, version: id, name, openingBalance: ZERO_PAISE });
  return partyOf((await draft.read(OVERVIEW)).parties, id)?.id ?? id;
}

async function putEntry(draft: Draft, entry: Omit<Entry, 'number'>, earlier: Entry | undefined): Promise<void> {
  const number = earlier?.number ?? (await draft.read(OVERVIEW)).lastEntryNumber + 1;
  await fileRecords(draft, { entries: [asPending({ ...entry, number })] });
}

async function writeEntry(
  draft: Draft,
  { id, fields }: ChangeOf<'addEntry' | 'editEntry'>,
  earlier?: Entry,
): Promise<void> {
  const partyId = fields.partyId && (await placeParty(draft, fields.partyId, fields.partyName));
  await putEntry(draft, writtenEntry(fields, { id: earlier?.id ?? id, version: id, partyId }, earlier), earlier);
}

async function putSauda(draft: Draft, sauda: Sauda, earlier?: Sauda): Promise<void> {
  await fileRecords(draft, { saudas: [asPending(sauda)] });
  for (const side of SAUDA_SIDES) {
    const booked = earlier && (await entryInLedger(draft, brokerageEntryId(sauda.id, side), earlier[`${side}Id`]));
    const entry = brokerageEntry(sauda, side, booked);
    if (entry) await putEntry(draft, entry, booked);
  }
}

async function writeSauda(
  draft: Draft,
  change: ChangeOf<'addSauda' | 'editSauda'>,
  number: number,
  earlier?: Sauda,
): Promise<void> {
  const { id, fields, commodity } = change;
  const sauda: Sauda = {
    ...omit(fields, ['sellerName', 'buyerName']),
    id: earlier?.id ?? id,
    version: id,
    number,
    voided: false,
    commodity,
    sellerId: await placeParty(draft, fields.sellerId, fields.sellerName),
    buyerId: await placeParty(draft, fields.buyerId, fields.buyerName),
  };
  await putSauda(draft, sauda, earlier);
}

async function markReceived(draft: Draft, { partyId, entryIds, receivedOn }: ChangeOf<'markReceived'>): Promise<void> {
  const ledger = await draft.read(ledgerPage(await placeParty(draft, partyId, null)));
  const marked = ledger.filter((entry) => entryIds.includes(entry.id) && !(receivedOn && entry.receivedOn));
  await fileRecords(draft, { entries: marked.map((entry) => asPending({ ...entry, receivedOn })) });
}

async function mergeParty(draft: Draft, { id, base, intoId }: ChangeOf<'mergeParty'>): Promise<void> {
  const { parties } = await draft.read(OVERVIEW);
  const source = partyOf(parties, base.id);
  const target = partyOf(parties, intoId);
  if (source?.id !== base.id || !target || source === target) return;

  const ledger = await draft.read(ledgerPage(source.id));
  await fileRecords(draft, {
    parties: mergedParties(source, target, id).map(asPending),
    entries: ledger.map((entry) => ({ ...entry, partyId: target.id })),
  });
}

/**
 * Writes what the server is expected to make of a change. A change that the copy already holds, or whose record
 * has moved on to another version, writes nothing, so none is ever counted twice.
 */
export async function predict(draft: Draft, change: BookChange): Promise<void> {
  const { parties, charges } = await draft.read(OVERVIEW);
  const version = change.id;

  switch (change.kind) {
    case 'addEntry':
      if (await entryInLedger(draft, change.id, change.fields.partyId)) return;
      return writeEntry(draft, change);
    case 'editEntry':
    case 'voidEntry': {
      const entry = await entryInLedger(draft, change.base.id, change.base.partyId);
      if (entry?.version !== change.base.version) return;
      if (change.kind === 'editEntry') return writeEntry(draft, change, entry);
      return putEntry(draft, { ...entry, version, voided: true }, entry);
    }
    case 'markReceived':
      return markReceived(draft, change);
    case 'addParty':
      await addParty(draft, { ...change.fields, id: change.id, version }, change.namesake);
      return;
    case 'editParty': {
      const party = partyOf(parties, change.base.id);
      if (party?.version !== change.base.version) return;
      return fileRecords(draft, { parties: [asPending({ ...party, ...change.fields, version })] });
    }
    case 'mergeParty':
      return mergeParty(draft, change);
    case 'addSauda':
      if (await findSauda(draft, change.id, change.number)) return;
      return writeSauda(draft, change, change.number);
    case 'editSauda':
    case 'voidSauda': {
      const sauda = await findSauda(draft, change.base.id, change.base.number);
      if (sauda?.version !== change.base.version) return;
      if (change.kind === 'editSauda') return writeSauda(draft, change, sauda.number, sauda);
      return putSauda(draft, { ...sauda, version, voided: true }, sauda);
    }
    case 'saveCharges':
      if (charges.version !== change.base.version) return;
      return fileRecords(draft, { charges: { ...change.fields, version } });
  }
}
