import type { ReactElement } from 'react';
import type { Words } from '#i18n';

import { LANGUAGE_OPTIONS, useT } from '#i18n';
import { useWordsIn } from '#queries/words';
import { Button, Card, QueryView, Segmented, Sheet, Text, useShareText } from '#ui';
import { $messageLanguage, useMessageLanguage } from '../papers/choices';
import { useFirm } from '../papers/useFirm';

interface ShareTextSheetProps {
  title: string;
  compose: (words: Words, firmName: string) => string;
  onClose: () => void;
}

/** Shows a message in the language chosen, then hands it to the share sheet. */
export function ShareTextSheet({ title, compose, onClose }: ShareTextSheetProps): ReactElement {
  const t = useT();
  const { firmName } = useFirm();
  const language = useMessageLanguage();
  const wording = useWordsIn(language);
  const text = wording.data ? compose(wording.data, firmName) : '';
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
