import type { Language } from '@tarazu/domain/format';
import type { Query } from '#api';
import type { Words } from '#i18n';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createWords, translatorFor } from '#i18n';

/** For a message in a language that the screens may not have loaded. */
export function useWordsIn(language: Language): Query<Words> {
  return useQuery({
    queryKey: ['messageWords', language],
    queryFn: async () => createWords(await translatorFor(language), language),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: 'static',
  });
}
