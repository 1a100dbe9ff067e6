import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { EmptyState, QueryView, Screen } from '#ui';
import { OnceFetched } from './SyncStatus';

interface FoundProps<Data> {
  /** Its data is null when the record is not in the books. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Draws a record's whole screen, or else a screen that says why there is none. */
export function Found<Data>({ query, children }: FoundProps<Data>): ReactElement {
  const t = useT();
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <OnceFetched>
            <EmptyState icon="book-open" title={t('states.unavailableTitle')} message={t('books.entries.missing')} />
          </OnceFetched>
        )}
      </QueryView>
    </Screen>
  );
}
