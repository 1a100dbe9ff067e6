import type { PriceSelection } from '@tarazu/domain/prices';
import type { Directory } from './directory';

import { compact, isUndefined, omitBy } from 'es-toolkit';

import { slugOf } from './addresses';

const MAX_TITLE_WORDS = 10;

type Known = { id: string };
type Site = { directory: Directory };

export const statePath = (state: string): string => `/mandi/${slugOf(state)}`;
export const mandiPath = ({ directory }: Site, mandi: Known): string => `/mandi/${directory.mandis.of(mandi)}`;
export const tradePath = (key: string): string => `/trade/${key}`;

export function cropPath({ directory }: Site, commodity: Known, state?: string): string {
  return compact(['/crop', directory.commodities.of(commodity), state && slugOf(state)]).join('/');
}

export function pricePath(site: Site, { commodityId, mandiId }: { commodityId: string; mandiId: string }): string {
  return `${mandiPath(site, { id: mandiId })}/${site.directory.commodities.of({ id: commodityId })}`;
}

/** Only the title's Latin words, since a chat shows each Hindi letter of an address as nine characters. */
export function postPath({ id, title }: Known & { title: string }): string {
  const words = title.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return `/news/${[...words.slice(0, MAX_TITLE_WORDS), id].join('-')}`;
}

export function commodityScreen({ commodityId, mandiId, variety }: PriceSelection): string {
  const query = new URLSearchParams(omitBy({ mandiId, variety }, isUndefined) as Record<string, string>);
  return compact([`commodities/${commodityId}`, query.toString()]).join('?');
}
