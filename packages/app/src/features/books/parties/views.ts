import type { PartyFields } from '@tarazu/domain/books';
import type { ActView, KindView } from '../shared/views';

import { mergeParty, partyKind, undoPartyImport } from '@tarazu/domain/books';
import { partyFacts } from '../shared/facts';

export const partyView: KindView<PartyFields> = {
  kind: partyKind,
  title: 'books.parties.title',
  facts: (words, _, party) => partyFacts(words, party),
  screen: ({ id: partyId }) => ['Party', { partyId }],
  form: (changeId) => ['PartyForm', { changeId }],
};

export const mergePartyView: ActView<{ id: string; intoId: string }> = {
  act: mergeParty,
  title: 'attention.subjects.mergeParty',
  facts: ({ t }, { parties }, { id, intoId }) => [
    [t('books.parties.title'), parties[id]?.name ?? ''],
    [t('books.parties.merge'), parties[intoId]?.name ?? ''],
  ],
};

export const undoPartyImportView: ActView = { act: undoPartyImport, title: 'attention.subjects.undoPartyImport' };
