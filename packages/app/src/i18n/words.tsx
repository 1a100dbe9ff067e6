import type { Language } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';
import type { ReactElement, ReactNode } from 'react';
import type { Format } from './format';

import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { i18next } from '@tarazu/domain/languages';
import { $language, useToday } from '#state';
import { createFormat } from './format';
import { blankUntilLoaded, translate } from './translate';

/** One language's wording. What is shared with a party may be in another language than the screen. */
export interface Words {
  t: Translate;
  format: Format;
  language: Language;
}

export function createWords(t: Translate, language: Language): Words {
  return { t, format: createFormat(t, language), language };
}

const WordsContext = createContext(createWords(translate, $language.get()));

/** Follows the language once for the whole app, since `useTranslation` costs too much to call in every row. */
export function WordsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation(undefined, { i18n: i18next, useSuspense: false });
  // New words each day draw every screen again, which turns its "Today" into "Yesterday".
  const today = useToday();
  const words = useMemo(
    () => ({ ...createWords(blankUntilLoaded(t as Translate), i18n.language as Language), today }),
    [t, i18n.language, today],
  );
  return <WordsContext value={words}>{children}</WordsContext>;
}

export function useWords(): Words {
  return useContext(WordsContext);
}

export function useT(): Translate {
  return useWords().t;
}

export function useFormat(): Format {
  return useWords().format;
}

export function useLanguage(): Language {
  return useWords().language;
}
