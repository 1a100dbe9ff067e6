import type { BookRecord, EarlierVersion } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Shown } from '../store/pages';
import type { Fact } from './facts';

import { compact } from 'es-toolkit';

import { joinFacts, useT, useWords } from '#i18n';
import { useEarlierVersions } from '#queries/books';
import { KeyValueRow, ListRow, PagedView, Section, SkeletonRows } from '#ui';
import { useBooks, useOpenBooks } from '../hooks';
import { useAuthorName } from '../members/choice';
import { viewOfKind } from '../views';
import { differingFacts } from './facts';

function EarlierVersions({ record }: { record: Shown<BookRecord> }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { overview } = useBooks();
  const nameOf = useAuthorName();
  const query = useEarlierVersions(useOpenBooks().books.holding.bookId, record);
  const view = viewOfKind(record.kind);
  if (!query.isEnabled || !view) return null;

  const factsOf = (shown: BookRecord): Fact[] => view.facts(words, overview, shown);
  const inPaise = (earlier: EarlierVersion): EarlierVersion => ({
    ...earlier,
    record: { ...earlier.record, ...view.kind.content.parse(earlier.record) },
  });
  function describe(before: BookRecord, after: BookRecord): string {
    const edits = differingFacts(factsOf({ ...before, voided: after.voided }), factsOf(after));
    const lines = [
      before.voided !== after.voided && t(after.voided ? 'books.entries.wasVoided' : 'books.entries.wasRestored'),
      ...edits.map(([label, from, to]) => t('books.entries.changed', { label, from, to })),
    ];
    return compact(lines).join('\n') || t('books.entries.unchanged');
  }

  const first = query.data?.at(-1)?.record;
  const firstAuthor = first && !first.revised && nameOf(first.authorId);

  if (query.isPaused && !query.data)
    return <Section title={t('books.entries.history')} hint={t('books.entries.historyOffline')} />;
  return (
    <Section title={t('books.entries.history')}>
      <PagedView query={query} skeleton={<SkeletonRows count={1} />}>
        {(items) =>
          items
            .filter((earlier) => earlier.record.kind === record.kind)
            .map(inPaise)
            .map((earlier, index, versions) => (
              <ListRow
                key={earlier.record.version}
                title={describe(earlier.record, versions[index - 1]?.record ?? record)}
                subtitle={joinFacts(
                  format.moment(earlier.replacedAt),
                  nameOf((versions[index - 1]?.record ?? record).authorId),
                )}
              />
            ))
        }
      </PagedView>
      {!!firstAuthor && <KeyValueRow label={t('members.writtenBy')} value={firstAuthor} />}
    </Section>
  );
}

/** Who wrote a record, in a book that is shared, and what it said before each change. */
export function History({ record }: { record: Shown<BookRecord> }): ReactElement {
  const t = useT();
  const author = useAuthorName()(record.authorId);
  return (
    <>
      {!!author && <KeyValueRow label={t(record.revised ? 'members.changedBy' : 'members.writtenBy')} value={author} />}
      <EarlierVersions record={record} />
    </>
  );
}
