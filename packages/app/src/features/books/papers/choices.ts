import type { Language } from '@tarazu/domain/format';

import { useStore } from '@nanostores/react';
import * as v from 'valibot';

import { LANGUAGES } from '@tarazu/domain/format';
import { PAGE_SIZES } from '@tarazu/domain/papers';
import { useLanguage } from '#i18n';
import { userStore } from '#state';

/** Many who read the app in English write to their parties in Hindi. */
export const $messageLanguage = userStore('books.messageLanguage', {
  schema: v.nullable(v.picklist(LANGUAGES)),
  initial: null,
});

export function useMessageLanguage(): Language {
  const screenLanguage = useLanguage();
  return useStore($messageLanguage) ?? screenLanguage;
}

export const PAPER_FORMS = ['chat', ...PAGE_SIZES] as const;

/** It goes with the device's printer, so it is no setting of the book. */
export const $paperForm = userStore('books.paperForm', { schema: v.nullable(v.picklist(PAPER_FORMS)), initial: null });
