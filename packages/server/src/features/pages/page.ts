import type { Day } from '@tarazu/domain/days';
import type { Language } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';
import type { ComponentChildren } from 'preact';
import type { Board } from '#features/prices';
import type { Platform } from '#platform';
import type { Card } from './cards/card';
import type { Directory } from './directory';

import { translator } from '@tarazu/domain/languages';
import { currentBoard } from '#features/prices';
import { todayOn } from '#platform';
import { directoryOf } from './directory';

/** All that a page may draw on. It holds nothing of the reader but their language. */
export interface Visit {
  platform: Platform;
  board: Board;
  directory: Directory;
  language: Language;
  t: Translate;
  today: Day;
}

export interface Link {
  label: string;
  path: string;
}

export interface Page {
  title: string;
  description: string;
  /** What a chat shows in bold, where that is not the title. */
  previewTitle?: string;
  card?: Card;
  /** Kept out of search engines. */
  isUnlisted?: boolean;
  /** The pages above this one, after the front page. */
  trail?: Link[];
  body: ComponentChildren;
  /** The way to the same place in the app. */
  action: { screen: string; label: string };
}

/** A page that exists. Finding one is cheap; composing it waits for a turn. */
export interface FoundPage {
  path: string;
  search?: string;
  /** Changes whenever what the page shows may have. */
  stamp: string | number;
  compose(): Page | Promise<Page>;
}

type Maybe<Value> = Value | undefined | Promise<Value | undefined>;
export type PageFinder = (visit: Visit, params: Partial<Record<string, string>>) => Maybe<FoundPage>;

export async function startVisit(platform: Platform, language: Language): Promise<Visit> {
  const board = await currentBoard(platform);
  const directory = await directoryOf(platform.db, board.catalogue);
  return { platform, board, directory, language, t: translator(language), today: todayOn(platform) };
}
