import type { Step } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { QueuedChange } from '../store/queue';
import type { Review } from './review';

import { joinFacts, useT, useWords } from '#i18n';
import { router, useUser } from '#state';
import { Button, EmptyState, QueryView, Row, Screen, Stack, Stat, Text, useAction } from '#ui';
import { useBooks, useBooksQuery, useOpenBooks, useRecord, useWaiting } from '../hooks';
import { useAuthorName } from '../members/choice';
import { differingFacts } from '../shared/facts';
import { FactRows } from '../shared/Lines';
import { ChangeCard } from './ChangeCard';
import { reviewChange } from './review';
import { WaitingChange } from './WaitingChange';

function RefusedChange({ item, title, facts: mine, conflict, form }: Review & { item: QueuedChange }): ReactElement {
  const t = useT();
  const record = useRecord();
  const { books } = useOpenBooks();
  const resend = useAction({ run: (steps: Step[]) => record(steps, item) });
  const discard = useAction({
    ask: () => ({
      title: t('attention.discardTitle'),
      message: t('attention.discardMessage'),
      confirmLabel: t('attention.discard'),
      danger: true,
    }),
    run: () => books.discard(item),
  });

  const otherAuthor = useAuthorName()(conflict?.authorId);
  const isOwn = useUser().id === conflict?.authorId;
  const sides = { mine: t('attention.mine'), theirs: (!isOwn && otherAuthor) || t('attention.theirs') };
  const differences = conflict ? differingFacts(mine, conflict.theirs) : [];
  const shared = mine.filter(([label]) => !differences.some(([differing]) => differing === label));
  const correct = form && (
    <Button variant="secondary" icon="pencil" label={t('attention.correct')} onPress={() => router.open(...form)} />
  );

  return (
    <ChangeCard title={title} reason={item.refusal?.message}>
      {conflict ? (
        <>
          <Text tone="muted">{joinFacts(...shared.map(([, value]) => value))}</Text>
          {differences.length === 0 && <Text>{t('attention.same')}</Text>}
          <Row align="stretch" gap="md">
            {(['mine', 'theirs'] as const).map((whose, side) => (
              <Stack key={whose} grow gap="sm" role="group" aria-label={sides[whose]}>
                <Text variant="label" bold>
                  {sides[whose]}
                </Text>
                <Stack gap="xs" style={{ flexGrow: 1 }}>
                  {differences.map(([label, ...values]) => (
                    <Stat key={label} size="small" label={label} value={values[side]} />
                  ))}
                </Stack>
                <Button
                  compact
                  variant="secondary"
                  label={t('attention.keep')}
                  onPress={whose === 'mine' ? () => resend.mutate(conflict.override) : discard.mutate}
                />
              </Stack>
            ))}
          </Row>
          {correct}
        </>
      ) : (
        <>
          <FactRows bare facts={mine} />
          {correct}
          <Row justify="space-between" wrap>
            <Button
              compact
              variant="plain"
              label={t('common.retry')}
              onPress={() => resend.mutate(item.change.steps)}
            />
            <Button compact variant="plain" label={t('attention.discard')} onPress={discard.mutate} />
          </Row>
        </>
      )}
    </ChangeCard>
  );
}

export default function AttentionScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const refused = useBooks().queue.filter(({ refusal }) => refusal);
  const waiting = useWaiting();
  const query = useBooksQuery(['attention', words.language], async (pages) => [
    ...(await Promise.all(refused.map(async (item) => ({ item, ...(await reviewChange(words, pages, item)) })))),
    ...waiting,
  ]);

  return (
    <Screen padded>
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('attention.emptyTitle')}
            action={{ label: t('common.done'), onPress: router.back }}
          />
        }
      >
        {(reviews) => (
          <>
            <Text tone="muted">{t('attention.intro')}</Text>
            {reviews.map((review) =>
              'item' in review ? (
                <RefusedChange key={review.item.change.id} {...review} />
              ) : (
                <WaitingChange key={review.id} waiting={review} />
              ),
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
