import type { ReactElement } from 'react';
import type { Act, QueuedChange } from '../store/changes';
import type { Review } from './review';

import { View } from 'react-native';

import { joinFacts, useT, useWords } from '#i18n';
import { router } from '#state';
import { Button, Card, EmptyState, QueryView, Row, Screen, Stack, Stat, Text, useAction } from '#ui';
import { useBooks, useBooksQuery, useOpenBooks, useRecord } from '../hooks';
import { differingFacts } from '../shared/facts';
import { FactRows } from '../shared/Lines';
import { reviewChange } from './review';

function RefusedChange({ item, mine, conflict, form }: Review & { item: QueuedChange }): ReactElement {
  const t = useT();
  const record = useRecord();
  const { books } = useOpenBooks();
  const resend = useAction({ run: (act: Act) => record(act, item) });
  const discard = useAction({
    ask: () => ({
      title: t('books.attention.discardTitle'),
      message: t('books.attention.discardMessage'),
      confirmLabel: t('books.attention.discard'),
      danger: true,
    }),
    run: () => books.discard(item),
  });

  const differences = conflict ? differingFacts(mine, conflict.theirs) : [];
  const shared = mine.filter(([label]) => !differences.some(([differing]) => differing === label));
  const correct = form && (
    <Button
      variant="secondary"
      icon="pencil"
      label={t('books.attention.correct')}
      onPress={() => router.open(...form)}
    />
  );

  return (
    <Card rail="warning">
      <Stack>
        <View>
          <Text variant="heading">{t(`books.attention.kinds.${item.change.kind}`)}</Text>
          <Text variant="label" tone="warning">
            {item.refusal?.message}
          </Text>
        </View>
        {conflict ? (
          <>
            <Text tone="muted">{joinFacts(...shared.map(([, value]) => value))}</Text>
            {differences.length === 0 && <Text>{t('books.attention.same')}</Text>}
            <Row align="stretch" gap="md">
              {(['mine', 'theirs'] as const).map((whose, side) => (
                <Stack key={whose} grow gap="sm" role="group" aria-label={t(`books.attention.${whose}`)}>
                  <Text variant="label" bold>
                    {t(`books.attention.${whose}`)}
                  </Text>
                  <Stack gap="xs" style={{ flexGrow: 1 }}>
                    {differences.map(([label, ...values]) => (
                      <Stat key={label} size="small" label={label} value={values[side]} />
                    ))}
                  </Stack>
                  <Button
                    compact
                    variant="secondary"
                    label={t('books.attention.keep')}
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
              <Button compact variant="plain" label={t('common.retry')} onPress={() => resend.mutate(item.change)} />
              <Button compact variant="plain" label={t('books.attention.discard')} onPress={discard.mutate} />
            </Row>
          </>
        )}
      </Stack>
    </Card>
  );
}

export default function AttentionScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const refused = useBooks().queue.filter(({ refusal }) => refusal);
  const query = useBooksQuery(['attention', words.language], (pages) =>
    Promise.all(refused.map(async (item) => ({ item, ...(await reviewChange(words, pages, item.change)) }))),
  );

  return (
    <Screen padded>
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('books.attention.emptyTitle')}
            action={{ label: t('common.done'), onPress: router.back }}
          />
        }
      >
        {(reviews) => (
          <>
            <Text tone="muted">{t('books.attention.intro')}</Text>
            {reviews.map((review) => (
              <RefusedChange key={review.item.position} {...review} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
