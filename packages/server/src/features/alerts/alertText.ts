import type { AlertText } from '@tarazu/domain/alerts';
import type { Language } from '@tarazu/domain/format';
import type { TextKey, TextParams } from '@tarazu/domain/languages';

import { translator } from '@tarazu/domain/languages';

type AlertKey<Key = TextKey> = Key extends `${infer Stem}.body` ? Stem : never;

export function alertText(key: AlertKey, language: Language, params?: TextParams): AlertText {
  const t = translator(language);
  return { title: t(`${key}.title`, params), body: t(`${key}.body`, params) };
}
