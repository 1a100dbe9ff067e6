import { once } from 'es-toolkit';

import { LANGUAGES } from '@tarazu/domain/format';
import { loadTexts } from '@tarazu/domain/languages';

declare module '@tarazu/domain/languages' {
  interface LoadedParts {
    server: true;
  }
}

export const loadLanguages = once(() =>
  Promise.all(LANGUAGES.map((language) => loadTexts(language, ['shared', 'server']))),
);
