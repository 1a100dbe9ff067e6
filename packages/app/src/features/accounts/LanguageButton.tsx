import type { ReactElement } from 'react';

import { useLanguage, useT } from '#i18n';
import { $language } from '#state';
import { Button } from '#ui';

/** Names the other language in its own script, for someone who cannot read the one showing. */
export function LanguageButton(): ReactElement {
  const t = useT();
  const other = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Button variant="plain" icon="languages" label={t(`languages.${other}`)} onPress={() => $language.set(other)} />
  );
}
