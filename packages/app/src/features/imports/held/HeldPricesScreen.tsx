import type { HeldPrice } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { joinFacts, useT } from '#i18n';
import { decideHeld, useHeldPrices } from '#queries/desk';
import { confirm, EmptyState, MenuButton, Notice, PagedView, Screen, toast, useAction } from '#ui';
import { PriceLines } from '../PriceLines';
import { counted } from '../wording';
import { HeldActions } from './HeldActions';

const DECISIONS = [
  { decision: 'confirm', icon: 'check-check' },
  { decision: 'discard', icon: 'trash-2' },
] as const;

export default function HeldPricesScreen(): ReactElement {
  const t = useT();
  const query = useHeldPrices();
  const { mutate: decide, isPending } = useAction({
    ...decideHeld,
    onSuccess({ saved, discarded, typedStanding }, { decision }) {
      const outcome = joinFacts(
        saved > 0 && t('imports.held.confirmDone', counted(saved)),
        discarded > 0 && t('imports.held.discardDone', counted(discarded)),
        typedStanding > 0 && t('desk.held.typedStanding', counted(typedStanding)),
        decision === 'unit' && t('desk.held.unitDone'),
      );
      if (outcome) toast.success(outcome);
    },
  });

  const shownIds = query.data?.slice(0, MAX_PAGE_SIZE).map(({ id }) => id) ?? [];
  const menuItems = DECISIONS.map(({ decision, icon }) => {
    const label = t(`imports.held.${decision}Shown`, counted(shownIds.length));
    const danger = decision === 'discard';
    const question = {
      title: label,
      message: t(`imports.held.${decision}Message`),
      confirmLabel: t(`imports.held.${decision}`),
      danger,
    };
    return {
      icon,
      danger,
      label,
      onPress: async () => (await confirm(question)) && decide({ decision, ids: shownIds }),
    };
  });

  const reasonOf = ({ usualPrice, fileName, standing }: HeldPrice): string =>
    joinFacts(
      standing &&
        t(standing.isTyped ? 'desk.held.typed' : 'desk.held.stored', { price: formatRupees(standing.modalPrice) }),
      t('imports.held.usual', { price: formatRupees(usualPrice), file: fileName }),
    );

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
            <Notice inset message={t('desk.held.intro')} />
            <PriceLines
              label={t('imports.held.title')}
              lines={prices.map((held) => ({ ...held, message: reasonOf(held) }))}
              keyOf={({ id }) => id}
              action={{
                title: t('imports.held.decision'),
                flex: 5,
                render: (held) => <HeldActions held={held} disabled={isPending} onDecide={decide} />,
              }}
            />
          </>
        )}
      </PagedView>
    </Screen>
  );
}
