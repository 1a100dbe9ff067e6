import type { Locale } from '@tarazu/domain/languages';

import { cloneDeepWith, mapValues } from 'es-toolkit';

function marked<Texts>(texts: Texts): Texts {
  return cloneDeepWith(texts, (text) => (typeof text === 'string' ? `«${text}»` : undefined));
}

const named = (name: string) => marked({ [name]: name });

/** Every text of the given language between « and », so that one from anywhere else stands out. */
export function pseudoLanguage({ months, paymentTerms, texts }: Locale): Locale {
  return {
    englishName: 'Pseudo',
    ...marked({ months, paymentTerms }),
    texts: mapValues(texts, (load) => async () => marked({ ...(await load()) })) as Locale['texts'],
    names: { languages: named('Pseudo'), states: named('Madhya Pradesh') },
    longLists: {
      districts: async () => ({ names: named('Indore') }),
      commodities: async () => ({ names: named('Mustard') }),
    },
  };
}
