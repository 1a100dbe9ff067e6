import type { ReactElement } from 'react';

import { LANGUAGE_OPTIONS, useLanguage } from '#i18n';
import { $language } from '#state';
import { Button } from '#ui';

/** One for each language but the one showing. */
export function LanguageButtons(): ReactElement[] {
  const showing = useLanguage();
  return LANGUAGE_OPTIONS.filter(({ value }) => value !== showing).map(({ value, label }) => (
    <Button key={value} variant="plain" icon="languages" label={label} onPress={() => $language.set(value)} />
  ));
}
