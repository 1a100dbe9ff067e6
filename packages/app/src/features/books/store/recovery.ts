import type { BookChange, BookRecord, Party } from '@tarazu/domain/books';

import { chunk, sortBy } from 'es-toolkit';

import {
  addsNothingTo,
  isAbreastOf,
  isBundle,
  isKind,
  isListedParty,
  KINDS,
  ofKind,
  partyKind,
  withName,
} from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { newId } from '#platform/ids';

const RECORDS_PER_CHANGE = 50;

const keyOf = ({ kind, id }: BookRecord): string => kind + id;

function rankOf(record: BookRecord): number {
  if (isKind(partyKind, record)) return record.mergedIntoId ? 0 : -1;
  const rank = KINDS.findIndex(({ name }) => name === record.kind);
  return rank < 0 ? KINDS.length : rank;
}

function givingBack(records: BookRecord[]): BookChange {
  return {
    id: newId(),
    steps: records.map((record) => ({ action: 'recover', kind: record.kind, id: record.id, record })),
  };
}

/** The changes that give a server restored from a backup what only this device's copy still holds. */
export function lostChanges(mine: BookRecord[], theirs: BookRecord[]): BookChange[] {
  const [myKeys, held] = [new Set(mine.map(keyOf)), new Map(theirs.map((record) => [keyOf(record), record]))];
  const newParties = ofKind(partyKind, theirs).filter((party) => isListedParty(party) && !myKeys.has(keyOf(party)));

  /** One that was typed in again since the restore is the same party. */
  function unlessRetyped(party: Party): Party {
    const [twin] = isListedParty(party) && !held.has(keyOf(party)) ? withName(newParties, party.name) : [];
    return twin && addsNothingTo(twin, party) ? { ...party, openingBalance: ZERO_PAISE, mergedIntoId: twin.id } : party;
  }

  const runs: BookRecord[][] = [];
  let open: BookRecord[] | undefined;
  for (const record of sortBy(mine, [rankOf, 'kind', 'number'])) {
    const rival = held.get(keyOf(record));
    if (rival && isAbreastOf(rival, record)) continue;
    // One that was also changed since the restore will be refused, so it goes by itself.
    const clashes = rival && !isAbreastOf(record, rival);
    if (clashes || open?.[0]?.kind !== record.kind) runs.push((open = []));
    open.push(isKind(partyKind, record) ? unlessRetyped(record) : record);
    if (clashes) open = undefined;
  }
  return runs.flatMap((run) => chunk(run, RECORDS_PER_CHANGE)).map(givingBack);
}

/** Each record of a refused bundle by itself, so that the one at fault holds back no other. */
export function unbundled(change: BookChange): BookChange[] | undefined {
  return isBundle(change) ? change.steps.map((step) => ({ id: newId(), steps: [step] })) : undefined;
}
