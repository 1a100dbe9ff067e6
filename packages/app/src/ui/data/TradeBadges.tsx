import type { Negotiation, Trade, TradeSide, TradeStatus } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { Hue } from '../theme';

import { endedWithoutDeal } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { Badge } from './Badge';

const STATUS_HUES: Partial<Record<TradeStatus, Hue>> = {
  open: 'accent',
  negotiating: 'warning',
  agreed: 'up',
  completed: 'up',
};

export function TradeStatusBadge({
  trade,
}: {
  trade: Pick<Trade, 'status'> & Partial<Pick<Trade, 'cancelledAt' | 'failedParty' | 'remainingQuantity'>>;
}): ReactElement {
  const t = useT();
  const { status, cancelledAt } = trade;
  if (trade.failedParty) return <Badge label={t('deals.failure.badge')} hue="down" />;
  if (trade.remainingQuantity === 0) return <Badge label={t('deals.parts.filled')} hue="up" />;
  return (
    <Badge
      label={t(`trades.status.${cancelledAt ? 'cancelled' : status}`)}
      hue={STATUS_HUES[status]}
      icon={status === 'completed' ? 'check' : undefined}
    />
  );
}

/** To someone whose bid lost, a trade that went to another must not read "Agreed". */
export function ThreadStatusBadge({ trade, thread }: { trade: Trade; thread: Negotiation | null }): ReactElement {
  const t = useT();
  if (thread && endedWithoutDeal(thread.status)) return <Badge label={t(`trades.threadStatus.${thread.status}`)} />;
  return <TradeStatusBadge trade={trade} />;
}

export function SideBadge({ side }: { side: TradeSide }): ReactElement {
  const t = useT();
  return <Badge label={t(`sides.${side}`)} hue={side} />;
}
