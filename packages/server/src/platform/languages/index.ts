import { once } from 'es-toolkit';

import { LANGUAGES } from '@tarazu/domain/format';
import { loadNames, loadTexts } from '@tarazu/domain/languages';

declare module '@tarazu/domain/languages' {
  interface LoadedParts {
    server: true;
  }
}

export const loadLanguages = once(async () => {
  for (const language of LANGUAGES) await loadTexts(language, ['shared', 'server']);
  await Promise.all([loadNames('districts'), loadNames('commodities')]);
});
