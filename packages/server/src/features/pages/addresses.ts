import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';

import { STATES } from '@tarazu/domain/places';

const CARD_FILE = 'card.png';

export function slugOf(name: string): string {
  return (name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['-']).join('-');
}

const STATES_BY_SLUG = new Map<string, string>(STATES.map((state) => [slugOf(state), state]));

export function stateOfSlug(slug: string): string | undefined {
  return STATES_BY_SLUG.get(slug);
}

/** A path is a page's address without its language, and not yet encoded. */
export function hrefOf({ language }: { language: Language }, path: string): string {
  return `/${language}${encodeURI(path)}`;
}

export function urlOf(reader: { platform: Platform; language: Language }, path: string): string {
  return reader.platform.settings.PUBLIC_URL + hrefOf(reader, path);
}

export function cardPath(path: string): string {
  return `${path.replace(/\/$/, '')}/${CARD_FILE}`;
}
