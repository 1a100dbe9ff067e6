import type { ReactElement } from 'react';
import type { Words } from '#i18n';

import { useStore } from '@nanostores/react';
import * as z from 'zod/mini';

import { LANGUAGES } from '@tarazu/domain/format';
import { LANGUAGE_OPTIONS, useLanguage, useT } from '#i18n';
import { useWordsIn } from '#queries/words';
import { userStore } from '#state';
import { Button, Card, QueryView, Segmented, Sheet, Text, useShareText } from '#ui';
import { useCurrentBook } from '../members/choice';

/** Many who read the app in English write to their parties in Hindi. */
const $messageLanguage = userStore('books.messageLanguage', { schema: z.nullable(z.enum(LANGUAGES)), initial: null });

interface ShareTextSheetProps {
  title: string;
  compose: (words: Words, firmName: string) => string;
  onClose: () => void;
}

/** Shows a message in the language chosen, then hands it to the share sheet. */
export function ShareTextSheet({ title, compose, onClose }: ShareTextSheetProps): ReactElement {
  const t = useT();
  const book = useCurrentBook();
  const screenLanguage = useLanguage();
  const language = useStore($messageLanguage) ?? screenLanguage;
  const wording = useWordsIn(language);
  const text = wording.data ? compose(wording.data, book.name) : '';
  const share = useShareText(onClose);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button icon="share-2" label={t('common.share')} disabled={!text} onPress={() => share.mutate(text)} />}
    >
      <Segmented
        label={t('books.share.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => $messageLanguage.set(chosen)}
      />
      <QueryView query={wording}>
        {() => (
          <Card>
            <Text selectable testID="message">
              {text}
            </Text>
          </Card>
        )}
      </QueryView>
    </Sheet>
  );
}
