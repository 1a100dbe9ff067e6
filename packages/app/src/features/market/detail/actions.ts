import type { TradeDetail } from '@tarazu/domain/trades';

import { json } from '../../../api';
import { useT } from '../../../i18n';
import { confirm, useAction } from '../../../ui';
import { showTrade, tradeApi, tradeKey } from '../../trades';

export interface TradeAction {
  label: string;
  busy: boolean;
  onPress: () => Promise<void>;
}

const CALLS = {
  close: tradeApi.close.$post,
  deliver: tradeApi.delivered.$post,
  askToCancel: tradeApi.cancellation.$post,
  agreeToCancel: tradeApi.cancellation.$post,
  keepDeal: tradeApi.cancellation.$delete,
};

/** The props of a button that asks first, then acts on the trade. */
export function useTradeAction(name: keyof typeof CALLS, { id }: TradeDetail): TradeAction {
  const t = useT();
  const label = t(`market.actions.${name}.label`);
  const { mutate, isPending } = useAction({
    run: () => json(CALLS[name]({ param: { id } })),
    onSuccess: showTrade,
    invalidates: [tradeKey(id)],
  });

  async function onPress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`market.actions.${name}.question`),
      message: t(`market.actions.${name}.effect`),
      confirmLabel: label,
      cancelLabel: t('market.actions.notNow'),
      danger: name === 'close' || name === 'agreeToCancel',
    });
    if (isConfirmed) mutate();
  }
  return { label, busy: isPending, onPress };
}
