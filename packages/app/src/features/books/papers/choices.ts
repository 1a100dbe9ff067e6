import type { Language } from '@tarazu/domain/format';

import { useStore } from '@nanostores/react';
import * as z from 'zod/mini';

import { LANGUAGES } from '@tarazu/domain/format';
import { useLanguage } from '#i18n';
import { userStore } from '#state';

/** Many who read the app in English write to their parties in Hindi. */
export const $messageLanguage = userStore('books.messageLanguage', {
  schema: z.nullable(z.enum(LANGUAGES)),
  initial: null,
});

export function useMessageLanguage(): Language {
  const screenLanguage = useLanguage();
  return useStore($messageLanguage) ?? screenLanguage;
}
