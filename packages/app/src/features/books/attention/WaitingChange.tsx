import type { Waiting } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { isMessageCode, messageText } from '@tarazu/domain/messages';
import { useWords } from '#i18n';
import { Button, Row, Text, useAction } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { useAuthorName } from '../members/choice';
import { FactRows } from '../shared/Lines';
import { ChangeCard } from './ChangeCard';
import { describeChange } from './review';

/** A change that a rule of the book has set aside. Everyone sees it, and the owner decides. */
export function WaitingChange({ waiting }: { waiting: Waiting }): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { overview, role } = useBooks();
  const record = useRecord();
  const { id, change, reason } = waiting;
  const author = useAuthorName()(waiting.authorId);
  const { title, facts } = describeChange(words, overview, change);
  const approve = useAction({ run: () => record({ action: 'decide', id, approved: true }) });
  const decline = useAction({
    ask: () => ({
      title: t('attention.declineTitle'),
      message: t('attention.declineMessage'),
      confirmLabel: t('attention.decline'),
      danger: true,
    }),
    run: () => record({ action: 'decide', id, approved: false }),
  });

  return (
    <ChangeCard title={title} reason={isMessageCode(reason) ? messageText(reason, language) : t('attention.waits')}>
      <FactRows bare facts={author ? [...facts, [t('members.writtenBy'), author]] : facts} />
      {role === 'owner' ? (
        <Row align="stretch">
          <Button grow compact variant="secondary" label={t('attention.decline')} onPress={decline.mutate} />
          <Button grow compact label={t('attention.approve')} busy={approve.isPending} onPress={approve.mutate} />
        </Row>
      ) : (
        <Text variant="caption">{t('attention.waits')}</Text>
      )}
    </ChangeCard>
  );
}
