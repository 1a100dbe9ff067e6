/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PostTeaser } from '@tarazu/domain/content';
import type { JSX } from 'preact';
import type { Rate } from '../cards/card';
import type { Link, Visit } from '../page';

import { dayInIndia } from '@tarazu/domain/days';
import { formatDay, formatRupees } from '@tarazu/domain/format';
import { hrefOf } from '../addresses';
import { postPath } from '../paths';
import { Change } from './blocks';
import { CropTile } from './pictures';

export type LinkedRate = Rate & Link;

interface ListProps<Item> {
  visit: Visit;
  items: Item[];
  /** On a wide screen. */
  inColumns?: boolean;
}

function RateCells({ crop, label, note, price, change }: Rate): JSX.Element {
  return (
    <>
      {crop && <CropTile crop={crop} size={38} />}
      <span class="name">
        <b>{label}</b> {note && <small>{note}</small>}
      </span>
      <span class="figure">
        <b>{formatRupees(price)}</b>
        <small>
          <Change change={change} />
        </small>
      </span>
    </>
  );
}

export function Rates({ visit, items, inColumns }: ListProps<Rate & Partial<Link>>): JSX.Element {
  return (
    <ul class={inColumns ? 'rows columns' : 'rows'}>
      {items.map(({ path, ...rate }) => (
        <li>
          <a href={path && hrefOf(visit, path)}>
            <RateCells {...rate} />
          </a>
        </li>
      ))}
    </ul>
  );
}

export function Chips({ visit, items }: ListProps<Link & { note?: string | null }>): JSX.Element {
  return (
    <ul class="chips">
      {items.map(({ path, label, note }) => (
        <li>
          <a href={hrefOf(visit, path)}>
            {label} {note && <small>{note}</small>}
          </a>
        </li>
      ))}
    </ul>
  );
}

export function publishedOn({ language }: Visit, { publishedAt }: PostTeaser): string {
  return formatDay(dayInIndia(new Date(publishedAt)), language);
}

export function Posts({ visit, items }: ListProps<PostTeaser>): JSX.Element {
  return (
    <ul class="rows columns">
      {items.map((post) => (
        <li>
          <a href={hrefOf(visit, postPath(post))}>
            <span class="name">
              <b lang={post.language}>{post.title}</b>{' '}
              {post.summary && <small lang={post.language}>{post.summary}</small>}{' '}
              <small>{publishedOn(visit, post)}</small>
            </span>
          </a>
        </li>
      ))}
    </ul>
  );
}
