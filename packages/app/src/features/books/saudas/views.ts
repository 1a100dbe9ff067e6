import type { SaudaFields } from '@tarazu/domain/books';
import type { KindView } from '../shared/views';

import { saudaKind } from '@tarazu/domain/books';
import { saudaFacts } from '../shared/facts';

export const saudaView: KindView<SaudaFields> = {
  kind: saudaKind,
  title: 'books.saudas.title',
  facts: (words, { parties }, sauda) => saudaFacts(words, parties, sauda),
  screen: ({ id: saudaId }) => ['Sauda', { saudaId }],
  form: (changeId) => ['SaudaForm', { changeId }],
};
