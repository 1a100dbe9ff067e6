import type * as screens from './en/screens';
import type * as opening from './en/screens/opening';
import type * as server from './en/server';
import type * as shared from './en/shared';

// English is the base: every other language must have exactly its keys.
export type ScreenTexts = typeof screens;
export type ServerTexts = typeof server;
export type SharedTexts = typeof shared;

export interface Texts {
  screens: ScreenTexts;
  /** The part of `screens` that the app starts with. */
  opening: typeof opening;
  server: ServerTexts;
  /** What both the app and the server say. */
  shared: SharedTexts;
}

/** By the English name. */
export type Names = Record<string, string>;
export type ShortList = 'languages' | 'states';
export type LongList = 'districts' | 'commodities';

/** One language. What is not behind a function reaches every device, whichever language it shows. */
export interface Locale {
  englishName: string;
  months: string[];
  /** Trades store these as words, so changing one stops it being translated on those already posted. */
  paymentTerms: Record<'delivery' | 'advance' | 'week' | 'fortnight', string>;
  texts: { [Part in keyof Texts]: () => Promise<Texts[Part]> };
  names?: Record<ShortList, Names>;
  longLists?: Record<LongList, () => Promise<{ names: Names }>>;
  /** Where staff keep this language's names of commodities and mandis. Its list then only fills a new install. */
  nameField?: 'nameHi';
}
