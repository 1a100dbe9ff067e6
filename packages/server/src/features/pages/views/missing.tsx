/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { FoundPage, Visit } from '../page';

import { SearchForm } from '../parts/blocks';

/** A trade's link gets the same answer whether it never existed, has ended or was taken back. */
export function missingPage(visit: Visit, isTrade: boolean): FoundPage {
  const { t, directory } = visit;
  const lost = isTrade ? 'trade' : 'page';
  const why = directory.isOpen ? lost : 'closed';
  const [title, description] = [t(`pages.missing.${why}.title`), t(`pages.missing.${why}.hint`)];
  return {
    path: '/',
    stamp: `missing ${why}`,
    compose: () => ({
      title,
      description,
      isUnlisted: true,
      action: { screen: why === 'trade' ? 'market' : 'prices', label: t(`pages.missing.${why}.action`) },
      body: (
        <div class="hero">
          <h1>{title}</h1>
          <p>{description}</p>
          {directory.isOpen && <SearchForm visit={visit} />}
        </div>
      ),
    }),
  };
}
