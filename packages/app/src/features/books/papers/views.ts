import type { IssuedStatement, Letterhead } from '@tarazu/domain/books';
import type { KindView } from '../shared/views';

import { issuedStatementKind, letterheadKind, letterheadSchema } from '@tarazu/domain/books';

export const issuedStatementView: KindView<IssuedStatement> = {
  kind: issuedStatementKind,
  title: 'papers.statement.title',
  facts: ({ t, format }, _, { date }) => [[t('common.date'), format.day(date)]],
};

export const letterheadView: KindView<Letterhead> = {
  kind: letterheadKind,
  title: 'papers.letterhead.title',
  facts: ({ t }, _, letterhead) =>
    letterheadSchema
      .keyof()
      .options.flatMap((field) =>
        letterhead[field] ? [[t(`papers.letterhead.fields.${field}`), letterhead[field]]] : [],
      ),
  screen: () => ['Letterhead', {}],
  form: (changeId) => ['Letterhead', { changeId }],
};
