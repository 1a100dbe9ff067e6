import type { BookRecord, EarlierVersion } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Shown } from '../store/pages';
import type { Fact } from './facts';

import { compact } from 'es-toolkit';

import { useWords } from '#i18n';
import { useEarlierVersions } from '#queries/books';
import { ListRow, PagedView, Section, SkeletonRows } from '#ui';
import { useBooks, useOpenBooks } from '../hooks';
import { viewOfKind } from '../views';
import { differingFacts } from './facts';

/** What a record said before each change. Nothing shows for one that was never changed. */
export function History({ record }: { record: Shown<BookRecord> }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { overview } = useBooks();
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
                subtitle={format.moment(earlier.replacedAt)}
              />
            ))
        }
      </PagedView>
    </Section>
  );
}
