import type { Entry, Sauda } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Shown } from '../store/pages';
import type { Fact } from './facts';

import { compact } from 'es-toolkit';

import { earlierVersionSchema } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { useEarlierVersions } from '#queries/books';
import { ListRow, PagedView, Section, SkeletonRows } from '#ui';
import { useBooks } from '../hooks';
import { differingFacts, entryFacts, saudaFacts } from './facts';

/** What an entry or a sauda said before each change. Nothing shows for one that was never changed. */
export function History({ record }: { record: Shown<Entry | Sauda> }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { parties } = useBooks().overview;
  const query = useEarlierVersions(record);
  if (!query.isEnabled) return null;

  const factsOf = (shown: Entry | Sauda): Fact[] =>
    'type' in shown ? entryFacts(words, parties, shown) : saudaFacts(words, parties, shown);
  function describe(before: Entry | Sauda, after: Entry | Sauda): string {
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
          earlierVersionSchema
            .array()
            .decode(items)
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
