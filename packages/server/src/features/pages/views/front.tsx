/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PostTeaser } from '@tarazu/domain/content';
import type { Page, PageFinder, Visit } from '../page';

import { countBy, orderBy } from 'es-toolkit';

import { formatNumber } from '@tarazu/domain/format';
import { stateName } from '@tarazu/domain/places';
import { listNews } from '#features/content';
import { sha256 } from '#platform/hash';
import { hrefOf } from '../addresses';
import { ROWS_IN_A_CARD } from '../cards/card';
import { nationalRates } from '../levels';
import { mainCrops, pricedMandis } from '../listed';
import { SearchForm, Section } from '../parts/blocks';
import { Chips, Posts, Rates } from '../parts/lists';
import { statePath } from '../paths';
import { facts, mandiCount } from '../wording';

const MAIN_CROPS = 12;
const NEWEST_POSTS = 3;

async function compose(visit: Visit, posts: PostTeaser[]): Promise<Page> {
  const { t, language, board } = visit;
  const rates = await nationalRates(visit, mainCrops(board, MAIN_CROPS));
  const mandis = pricedMandis(board);
  const counts = Object.entries(countBy(mandis, ({ state }) => state));
  const states = orderBy(counts, [([, count]) => count], ['desc']).map(([state, count]) => ({
    path: statePath(state),
    label: stateName(state, language),
    note: formatNumber(count),
  }));
  const title = t('pages.front.title');
  const description = t('pages.front.description');
  const hint = facts(t('pages.allIndiaLevel'), t('perUnit.quintal'));

  return {
    title,
    description,
    card: { title, subtitle: hint, rates: rates.slice(0, ROWS_IN_A_CARD) },
    action: { screen: 'prices', label: t('pages.front.action') },
    body: (
      <>
        <div class="hero">
          <h1>{title}</h1>
          <p>{description}</p>
          <SearchForm visit={visit} />
        </div>
        {rates.length === 0 ? (
          <p class="note">{t('pages.front.empty')}</p>
        ) : (
          <>
            <Section title={t('pages.mainCrops')} hint={hint}>
              <Rates visit={visit} items={rates} inColumns />
              <a class="more" href={hrefOf(visit, '/crops')}>
                {t('pages.crops.title')}
              </a>
            </Section>
            <Section title={t('pages.byState')} hint={mandiCount(visit, mandis.length)}>
              <Chips visit={visit} items={states} />
            </Section>
          </>
        )}
        {posts.length > 0 && (
          <Section title={t('pages.news.title')}>
            <Posts visit={visit} items={posts} />
          </Section>
        )}
      </>
    ),
  };
}

export const findFront: PageFinder = async (visit) => {
  const { items } = await listNews(visit.platform.db, { limit: NEWEST_POSTS }, visit.language);
  return {
    path: '/',
    stamp: sha256(JSON.stringify([visit.board.version, items])),
    compose: () => compose(visit, items),
  };
};
