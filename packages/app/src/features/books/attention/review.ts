import type { Words } from '#i18n';
import type { Destination } from '#state';
import type { Fact } from '../shared/facts';
import type { Act, BookChange } from '../store/changes';
import type { Pages } from '../store/pages';

import { chargesFacts, entryFacts, partyFacts, saudaFacts } from '../shared/facts';
import { OVERVIEW } from '../store/pages';
import { findEntry, findSauda, partiesNamed, partyOf } from '../store/reading';

/** What the user needs in order to decide about a refused change. */
export interface Review {
  mine: Fact[];
  /** Where another device got there first: what it wrote, and my change as made on top of that. */
  conflict?: { theirs: Fact[]; override: Act };
  /** The form in which it can be corrected. */
  form?: Destination;
}

export async function reviewChange(words: Words, pages: Pages, change: BookChange): Promise<Review> {
  const { parties, charges } = await pages.read(OVERVIEW);
  const params = { changeId: change.id };
  const nameOf = (id: string): string => partyOf(parties, id)?.name ?? '';
  const ifMovedOn = <Record extends { version: string }>(base: Record, now: Record | undefined): Record | undefined =>
    now?.version === base.version ? undefined : now;

  switch (change.kind) {
    case 'addEntry':
      return { mine: entryFacts(words, parties, change.fields), form: ['EntryForm', params] };
    case 'editEntry':
    case 'voidEntry': {
      const base = ifMovedOn(change.base, await findEntry(pages, change.base.id, change.base.partyId));
      const isEdit = change.kind === 'editEntry';
      return {
        mine: entryFacts(words, parties, { ...(isEdit ? change.fields : change.base), voided: !isEdit }),
        conflict: base && { theirs: entryFacts(words, parties, base), override: { ...change, base } },
        form: isEdit && !base ? ['EntryForm', params] : undefined,
      };
    }
    case 'addSauda':
      return {
        mine: saudaFacts(words, parties, { ...change.fields, commodity: change.commodity }),
        form: ['SaudaForm', params],
      };
    case 'editSauda':
    case 'voidSauda': {
      const base = ifMovedOn(change.base, await findSauda(pages, change.base.id));
      const isEdit = change.kind === 'editSauda';
      const wanted = isEdit ? { ...change.fields, commodity: change.commodity } : change.base;
      return {
        mine: saudaFacts(words, parties, { ...wanted, voided: !isEdit }),
        conflict: base && { theirs: saudaFacts(words, parties, base), override: { ...change, base } },
        form: isEdit && !base ? ['SaudaForm', params] : undefined,
      };
    }
    case 'addParty':
    case 'editParty': {
      const { kind, fields } = change;
      const base =
        kind === 'addParty'
          ? partiesNamed(parties, fields.name)[0]
          : ifMovedOn(change.base, partyOf(parties, change.base.id));
      return {
        mine: partyFacts(words, fields),
        conflict: base && { theirs: partyFacts(words, base), override: { kind: 'editParty', base, fields } },
        form: kind === 'addParty' || !base ? ['PartyForm', params] : undefined,
      };
    }
    case 'saveCharges': {
      const base = ifMovedOn(change.base, charges);
      return {
        mine: chargesFacts(words, change.fields),
        conflict: base && { theirs: chargesFacts(words, base), override: { ...change, base } },
      };
    }
    case 'mergeParty':
      return {
        mine: [
          [words.t('books.parties.title'), change.base.name],
          [words.t('books.parties.merge'), nameOf(change.intoId)],
        ],
      };
    case 'markReceived':
      return { mine: [[words.t('books.parties.title'), nameOf(change.partyId)]] };
  }
}
