import type { TradeDetail } from '@tarazu/domain/trades';

import { json } from '#api';
import { useT } from '#i18n';
import { showTrade, tradeApi, tradeKey } from '#queries/trades';
import { useAction } from '#ui';

interface TradeAction {
  label: string;
  busy: boolean;
  onPress: () => void;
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
  const label = t(`trades.actions.${name}.label`);
  const { mutate, isPending } = useAction({
    ask: () => ({
      title: t(`trades.actions.${name}.question`),
      message: t(`trades.actions.${name}.effect`),
      confirmLabel: label,
      cancelLabel: t('trades.actions.notNow'),
      danger: name === 'close' || name === 'agreeToCancel',
    }),
    run: () => json(CALLS[name]({ param: { id } })),
    onSuccess: showTrade,
    invalidates: [tradeKey(id)],
  });

  return { label, busy: isPending, onPress: mutate };
}
