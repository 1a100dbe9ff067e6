/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { JSX } from 'preact';
import type { FoundPage, Page, Visit } from '../page';

import { without } from 'es-toolkit';
import { renderToString } from 'preact-render-to-string';

import { BASE_LANGUAGE, LANGUAGES } from '@tarazu/domain/format';
import { languageName } from '@tarazu/domain/languages';
import { sha256 } from '#platform/hash';
import { cardPath, hrefOf, urlOf } from '../addresses';
import { CARD_HEIGHT, CARD_WIDTH } from '../cards/card';
import { facts } from '../wording';
import { Logo } from './pictures';
import { STYLE } from './style';

const ICON = `data:image/svg+xml,${encodeURIComponent(renderToString(<Logo size={32} />))}`;
const VERSION_LENGTH = 8;

interface Props {
  visit: Visit;
  found: FoundPage;
  page: Page;
}

/** Chats keep a picture by its address, so that changes with what the card shows. The server never reads the version. */
function Preview({ visit, found: { path }, page }: Props): JSX.Element {
  const { card, previewTitle = page.title } = page;
  const tags = {
    type: 'website',
    site_name: visit.t('app.name'),
    locale: `${visit.language}_IN`,
    title: previewTitle,
    description: page.description,
    url: urlOf(visit, path),
    ...(card && {
      image: `${urlOf(visit, cardPath(path))}?v=${sha256(JSON.stringify(card)).slice(0, VERSION_LENGTH)}`,
      'image:type': 'image/png',
      'image:width': CARD_WIDTH,
      'image:height': CARD_HEIGHT,
      'image:alt': previewTitle,
    }),
  };
  return (
    <>
      {Object.entries(tags).map(([name, value]) => (
        <meta property={`og:${name}`} content={String(value)} />
      ))}
      {card && <meta name="twitter:card" content="summary_large_image" />}
    </>
  );
}

function Head(props: Props): JSX.Element {
  const { visit, found, page } = props;
  return (
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>{facts(page.title, visit.t('app.name'))}</title>
      <meta name="description" content={page.description} />
      <Preview {...props} />
      {page.isUnlisted ? (
        <meta name="robots" content="noindex" />
      ) : (
        <>
          <link rel="canonical" href={urlOf(visit, found.path)} />
          {LANGUAGES.map((language) => (
            <link rel="alternate" hreflang={language} href={urlOf({ ...visit, language }, found.path)} />
          ))}
          <link rel="alternate" hreflang="x-default" href={urlOf({ ...visit, language: BASE_LANGUAGE }, found.path)} />
        </>
      )}
      <link rel="icon" href={ICON} />
      <style dangerouslySetInnerHTML={{ __html: STYLE }} />
    </head>
  );
}

function Body({ visit, found, page: { trail, body, action } }: Props): JSX.Element {
  const { t } = visit;
  // The fragment has the app ask a newcomer to sign in in the language that they were reading.
  const intoApp = `/app/${action.screen}#${visit.language}`;
  return (
    <body>
      <header>
        <nav class="wrap" aria-label={t('app.name')}>
          <a class="brand" href={hrefOf(visit, '/')}>
            <Logo size={30} />
            <b>{t('app.name')}</b>
          </a>
          {visit.directory.isOpen && (
            <>
              <a href={hrefOf(visit, '/crops')}>{t('pages.crops.short')}</a>
              <a href={hrefOf(visit, '/news')}>{t('pages.news.short')}</a>
            </>
          )}
          {without(LANGUAGES, visit.language).map((language) => (
            <a href={hrefOf({ language }, found.path) + (found.search ?? '')} hreflang={language} lang={language}>
              {languageName(language)}
            </a>
          ))}
          <a class="button" href={intoApp}>
            {action.label}
          </a>
        </nav>
      </header>
      <main class="wrap">
        {trail && (
          <nav class="trail" aria-label={t('pages.trail')}>
            {[{ label: t('pages.rates'), path: '/' }, ...trail].map(({ label, path }) => (
              <a href={hrefOf(visit, path)}>{label}</a>
            ))}
          </nav>
        )}
        {body}
      </main>
      <aside>
        <div class="wrap">
          <p>{t('pages.pitch')}</p>
          <a class="button" href={intoApp}>
            {action.label}
          </a>
        </div>
      </aside>
      <footer>
        <p class="wrap">{t('pages.caution')}</p>
      </footer>
    </body>
  );
}

export function renderDocument(visit: Visit, found: FoundPage, page: Page): string {
  const props = { visit, found, page };
  const document = (
    <html lang={visit.language}>
      <Head {...props} />
      <Body {...props} />
    </html>
  );
  return `<!doctype html>${renderToString(document)}`;
}
