import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { useT } from '#i18n';
import { decideHeld, useHeldPrices } from '#queries/imports';
import { Button, confirm, EmptyState, MenuButton, Notice, PagedView, Row, Screen, toast, useAction } from '#ui';
import { PriceLines } from './PriceLines';
import { counted } from './wording';

const DECISIONS = [
  { decision: 'confirm', icon: 'check', menuIcon: 'check-check' },
  { decision: 'discard', icon: 'x', menuIcon: 'trash-2' },
] as const;

export default function HeldPricesScreen(): ReactElement {
  const t = useT();
  const query = useHeldPrices();
  const { mutate: decide, isPending } = useAction({
    ...decideHeld,
    onSuccess: (_, { decision, ids }) =>
      toast.success(t(`imports.held.${decision === 'discard' ? 'discard' : 'confirm'}Done`, counted(ids.length))),
  });

  const shownIds = query.data?.slice(0, MAX_PAGE_SIZE).map(({ id }) => id) ?? [];
  async function decideShown(decision: 'confirm' | 'discard'): Promise<void> {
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
      {DECISIONS.map(({ decision, icon }) => (
        <Button
          key={decision}
          compact
          variant="secondary"
          icon={icon}
          label={t(`imports.held.${decision}`)}
          disabled={isPending}
          onPress={() => decide({ decision, ids: [id] })}
        />
      ))}
    </Row>
  );
  const menuItems = DECISIONS.map(({ decision, menuIcon }) => ({
    icon: menuIcon,
    danger: decision === 'discard',
    label: t(`imports.held.${decision}Shown`, counted(shownIds.length)),
    onPress: () => decideShown(decision),
  }));

  return (
    <Screen width="wide" onRefresh={query.refetch} actions={shownIds.length > 1 && <MenuButton items={menuItems} />}>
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
