import type { Entry, Party, Sauda } from '@tarazu/domain/books';
import type { Act, BookChange } from './changes';
import type { Overview, Pages } from './pages';

import { chunk, groupBy, isEqual, keyBy, pick, sortBy } from 'es-toolkit';

import { MAX_RECEIPT_ENTRIES, NO_SAVED_CHARGES, PARTY_FIELDS } from '@tarazu/domain/books';
import { newId } from '#platform/ids';
import { OVERVIEW, REPLACED_VERSIONS } from './pages';
import { partiesNamed, partyOf, readEntries, readSaudas } from './reading';

// A lost change is sent again under the id that it first had, which is its record's version. So the server skips one
// that it does hold, and two phones that both resend it make it once.

interface Copy extends Pick<Overview, 'parties' | 'charges'> {
  entries: Record<string, Entry>;
  saudas: Record<string, Sauda>;
  replacedVersions: Set<string>;
}

async function readCopy(pages: Pages): Promise<Copy> {
  const asWritten = <Numbered extends Entry | Sauda>(records: Numbered[]): Record<string, Numbered> =>
    keyBy(sortBy(records, ['number']), ({ id }) => id);
  return {
    ...(await pages.read(OVERVIEW)),
    entries: asWritten(await readEntries(pages)),
    saudas: asWritten(await readSaudas(pages)),
    replacedVersions: new Set(await pages.read(REPLACED_VERSIONS)),
  };
}

/**
 * The version to write over: the server's, if mine is known to have followed it. Otherwise it is my own, which
 * the server refuses as a conflict for the user to settle.
 */
function versionToReplace(mine: Copy, myVersion: string, firstVersion: string, theirVersion = firstVersion): string {
  return theirVersion === firstVersion || mine.replacedVersions.has(theirVersion) ? theirVersion : myVersion;
}

function lostWrites<Written extends Entry | Sauda>(
  mine: Copy,
  record: Written,
  theirs: Written | undefined,
  acts: { add: Act; edit: (base: Written) => Act; void: (base: Written) => Act },
): BookChange[] {
  const { id, version, voided } = record;
  const added = theirs ? [] : [{ ...acts.add, id }];
  if (version === id || version === theirs?.version) return added;

  const base = { ...record, ...theirs, version: versionToReplace(mine, version, id, theirs?.version) };
  return [...added, { ...(voided ? acts.void(base) : acts.edit(base)), id: version }];
}

function lostEntries(mine: Copy, theirs: Copy): BookChange[] {
  return Object.values(mine.entries).flatMap((entry) => {
    if (entry.saudaId) return [];
    const fields = { ...entry, partyName: partyOf(mine.parties, entry.partyId)?.name };
    return lostWrites(mine, entry, theirs.entries[entry.id], {
      add: { kind: 'addEntry', fields },
      edit: (base) => ({ kind: 'editEntry', base, fields }),
      void: (base) => ({ kind: 'voidEntry', base }),
    });
  });
}

function lostSaudas(mine: Copy, theirs: Copy): BookChange[] {
  return Object.values(mine.saudas).flatMap((sauda) => {
    const { number, commodity } = sauda;
    const fields = {
      ...sauda,
      sellerName: partyOf(mine.parties, sauda.sellerId)?.name,
      buyerName: partyOf(mine.parties, sauda.buyerId)?.name,
    };
    return lostWrites(mine, sauda, theirs.saudas[sauda.id], {
      add: { kind: 'addSauda', fields, number, commodity },
      edit: (base) => ({ kind: 'editSauda', base, fields, commodity }),
      void: (base) => ({ kind: 'voidSauda', base }),
    });
  });
}

function lostReceipts(mine: Copy, theirs: Copy): BookChange[] {
  const marks = Object.values(mine.entries).flatMap(({ id, partyId, receivedOn }) =>
    partyId && receivedOn && !theirs.entries[id]?.receivedOn ? { id, partyId, receivedOn } : [],
  );
  return Object.values(groupBy(marks, ({ partyId, receivedOn }) => partyId + receivedOn))
    .flatMap((group) => chunk(group, MAX_RECEIPT_ENTRIES))
    .flatMap((group): BookChange[] =>
      group[0] ? [{ ...group[0], kind: 'markReceived', id: newId(), entryIds: group.map(({ id }) => id) }] : [],
    );
}

function lostParties(mine: Copy, theirs: Copy): BookChange[] {
  // An id that was only ever another name for a party holds nothing.
  const parties = Object.values(mine.parties).filter(
    ({ id, version, mergedIntoId }) => !mergedIntoId || version !== id,
  );
  const versionAfterMerge = new Map<string, string>();

  function added(party: Party): BookChange[] {
    if (theirs.parties[party.id]) return [];
    // One that was typed in again since the restore is the same party.
    const namesake = partiesNamed(theirs.parties, party.name).every(({ id }) => id in mine.parties);
    return [{ kind: 'addParty', id: party.id, fields: pick(party, PARTY_FIELDS), namesake }];
  }

  function merged(party: Party): BookChange[] {
    if (!party.mergedIntoId || theirs.parties[party.id]?.mergedIntoId) return [];
    const id = newId();
    versionAfterMerge.set(party.mergedIntoId, id);
    return [{ kind: 'mergeParty', id, base: party, intoId: party.mergedIntoId }];
  }

  function edited(party: Party): BookChange[] {
    if (party.mergedIntoId) return [];
    const fields = pick(party, PARTY_FIELDS);
    const held = theirs.parties[party.id] ?? { ...party, version: party.id };
    if (held.version === party.version) {
      // A waiting entry may have brought the party back first, with nothing but its name.
      return isEqual(pick(held, PARTY_FIELDS), fields) ? [] : [{ kind: 'editParty', id: newId(), base: held, fields }];
    }
    if (party.version === party.id) return [];

    const replaced = versionToReplace(mine, party.version, party.id, held.version);
    const version = (replaced === held.version && versionAfterMerge.get(party.id)) || replaced;
    return [{ kind: 'editParty', id: party.version, base: { ...held, version }, fields }];
  }

  return [added, merged, edited].flatMap((step) => parties.flatMap(step));
}

function lostCharges(mine: Copy, theirs: Copy): BookChange[] {
  const { version: id, ...fields } = mine.charges;
  if (id === NO_SAVED_CHARGES.version || id === theirs.charges.version) return [];
  const version = versionToReplace(mine, id, NO_SAVED_CHARGES.version, theirs.charges.version);
  return [{ kind: 'saveCharges', id, base: { ...theirs.charges, version }, fields }];
}

/** The changes that give a server restored from a backup what only this device's copy still holds. */
export async function lostChanges(devicePages: Pages, serverPages: Pages): Promise<BookChange[]> {
  const [mine, theirs] = await Promise.all([readCopy(devicePages), readCopy(serverPages)]);
  return [lostParties, lostSaudas, lostEntries, lostReceipts, lostCharges].flatMap((find) => find(mine, theirs));
}
