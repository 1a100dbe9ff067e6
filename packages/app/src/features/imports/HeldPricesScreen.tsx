import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { ALL_QUERIES, api, json, usePagedQuery } from '#api';
import { useT } from '#i18n';
import { Button, confirm, EmptyState, MenuButton, Notice, PagedView, Row, Screen, toast, useAction } from '#ui';
import { PriceLines } from './PriceLines';
import { IMPORTS_KEY } from './queries';
import { counted } from './wording';

type Decision = 'confirm' | 'discard';

export function HeldPricesScreen(): ReactElement {
  const t = useT();
  const query = usePagedQuery({
    queryKey: [...IMPORTS_KEY, 'held'],
    fetchPage: (cursor, signal) => json(api['held-prices'].$get({ query: { cursor } }, { init: { signal } })),
  });
  const { mutate: decide, isPending } = useAction({
    run: (decided: { decision: Decision; ids: string[] }) => api['held-prices'].decisions.$post({ json: decided }),
    invalidates: [ALL_QUERIES],
    onSuccess: (_, { decision, ids }) => toast.success(t(`imports.held.${decision}Done`, counted(ids.length))),
  });

  const shownIds = query.data?.slice(0, MAX_PAGE_SIZE).map(({ id }) => id) ?? [];
  async function decideShown(decision: Decision): Promise<void> {
    const isAgreed = await confirm({
      title: t(`imports.held.${decision}Shown`, counted(shownIds.length)),
      message: t(`imports.held.${decision}Message`),
      confirmLabel: t(`imports.held.${decision}`),
      danger: decision === 'discard',
    });
    if (isAgreed) decide({ decision, ids: shownIds });
  }

  const buttons = ({ id }: { id: string }): ReactElement => (
    <Row>
      <Button
        compact
        variant="secondary"
        icon="check"
        label={t('imports.held.confirm')}
        disabled={isPending}
        onPress={() => decide({ decision: 'confirm', ids: [id] })}
      />
      <Button
        compact
        variant="secondary"
        icon="x"
        label={t('imports.held.discard')}
        disabled={isPending}
        onPress={() => decide({ decision: 'discard', ids: [id] })}
      />
    </Row>
  );
  const menu = (
    <MenuButton
      items={[
        {
          icon: 'check-check',
          label: t('imports.held.confirmShown', counted(shownIds.length)),
          onPress: () => decideShown('confirm'),
        },
        {
          icon: 'trash-2',
          danger: true,
          label: t('imports.held.discardShown', counted(shownIds.length)),
          onPress: () => decideShown('discard'),
        },
      ]}
    />
  );

  return (
    <Screen width="wide" onRefresh={query.refetch} actions={shownIds.length > 1 && menu}>
      <PagedView
        query={query}
        empty={
          <EmptyState icon="circle-check" title={t('imports.held.emptyTitle')} message={t('imports.held.empty')} />
        }
      >
        {(prices) => (
          <>
            <Notice inset message={t('imports.held.intro')} />
            <PriceLines
              label={t('imports.held.title')}
              lines={prices.map((held) => ({
                ...held,
                message: t('imports.held.usual', { price: formatRupees(held.usualPrice), file: held.fileName }),
              }))}
              keyOf={({ id }) => id}
              action={{ title: t('imports.held.decision'), flex: 2.8, render: buttons }}
            />
          </>
        )}
      </PagedView>
    </Screen>
  );
}
