import type { EntryContent, EntryFields, UsualCharges } from '@tarazu/domain/books';
import type { ActView, KindView } from '../shared/views';

import { chargesKind, entryKind, markReceived } from '@tarazu/domain/books';
import { paidByInWords } from '../cash/accounts';
import { chargesFacts, entryFacts } from '../shared/facts';
import { entryDetails } from '../shared/words';

export const entryView: KindView<EntryFields, EntryContent> = {
  kind: entryKind,
  title: 'books.entries.title',
  facts: (words, overview, entry) => entryFacts(words, overview.parties, entry, paidByInWords(words, overview, entry)),
  line: (words, { record }) => ({ title: words.t(`books.types.${record.type}`), details: entryDetails(words, record) }),
  screen: ({ id: entryId, saudaId }) => (saudaId ? ['Sauda', { saudaId }] : ['Entry', { entryId }]),
  form: (changeId) => ['EntryForm', { changeId }],
};

export const chargesView: KindView<UsualCharges> = {
  kind: chargesKind,
  title: 'attention.subjects.charges',
  facts: (words, _, charges) => chargesFacts(words, charges),
};

export const markReceivedView: ActView = { act: markReceived, title: 'attention.subjects.markReceived' };
