/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Page, PageFinder, Visit } from '../page';

import { orderBy, uniqBy } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { stateName } from '@tarazu/domain/places';
import { MAX_SEARCH_LENGTH } from '@tarazu/domain/prices';
import { searchPrices } from '#features/prices';
import { SearchForm, Section, Title } from '../parts/blocks';
import { Chips, Rates } from '../parts/lists';
import { cropPath, mandiPath, pricePath } from '../paths';
import { facts, figuresOf, shortDay, unusualUnit, varietyName } from '../wording';

const MAX_RESULTS = 45;
/** Where the best matches span no more crops or mandis than this, each one's own page is offered. */
const MAX_SHORTCUTS = 4;

function compose(visit: Visit, typed: string): Page {
  const { t, language } = visit;
  const found = typed ? searchPrices(visit.board, typed) : undefined;
  const ranked = [...(found?.ranks ?? [])].filter(([{ mandi }]) => mandi.active);
  const ordered = orderBy(ranked, [([, rank]) => rank, ([{ latestDate }]) => latestDate], ['asc', 'desc']);
  const best = ordered.filter(([, rank]) => rank === ordered[0]?.[1]).map(([series]) => series);

  const shortcuts = [
    uniqBy(best, ({ commodityId }) => commodityId)
      .slice(0, MAX_SHORTCUTS + 1)
      .map(({ commodity }) => ({
        label: t('pages.crop.inIndia', { crop: localName(commodity, language) }),
        path: cropPath(visit, commodity),
      })),
    uniqBy(best, ({ mandiId }) => mandiId)
      .slice(0, MAX_SHORTCUTS + 1)
      .map(({ mandi }) => ({
        label: t('pages.mandi.title', { mandi: localName(mandi, language) }),
        path: mandiPath(visit, mandi),
      })),
  ].flatMap((links) => (links.length > MAX_SHORTCUTS ? [] : links));

  const rates = ordered.slice(0, MAX_RESULTS).map(([one]) => ({
    ...figuresOf(one),
    path: pricePath(visit, one),
    crop: one.commodity,
    label: facts(localName(one.commodity, language), localName(one.mandi, language)),
    note: facts(
      varietyName(visit, one, one.commodity),
      stateName(one.mandi.state, language),
      shortDay(visit, one.latestDate),
      unusualUnit(visit, one.commodity),
    ),
  }));

  return {
    title: facts(typed, t('pages.search.title')),
    description: t('pages.front.description'),
    isUnlisted: true,
    trail: [],
    action: { screen: 'prices', label: t('pages.front.action') },
    body: (
      <>
        <Title title={t('pages.search.title')} />
        <SearchForm visit={visit} typed={typed} />
        {shortcuts.length > 0 && <Chips visit={visit} items={shortcuts} />}
        {found && rates.length > 0 && (
          <Section title={t(`pages.search.${found.match}`)} hint={t('pages.modalPerQuintal')}>
            <Rates visit={visit} items={rates} inColumns />
          </Section>
        )}
        {found && rates.length === 0 && <p class="note">{t('pages.search.none')}</p>}
        {ordered.length > rates.length && <p class="note">{t('pages.search.narrow')}</p>}
      </>
    ),
  };
}

export const findSearch: PageFinder = (visit, { q = '' }) => {
  const typed = q.trim().slice(0, MAX_SEARCH_LENGTH);
  const search = `?${new URLSearchParams({ q: typed })}`;
  return { path: '/search', search, stamp: visit.board.version, compose: () => compose(visit, typed) };
};
