import type { TradeDetail } from '@tarazu/domain/trades';
import type { TradeStep } from '#queries/trades';

import { useT } from '#i18n';
import { takeTradeStep } from '#queries/trades';
import { useAction } from '#ui';

interface TradeAction {
  label: string;
  busy: boolean;
  onPress: () => void;
}

/** The props of a button that asks first, then acts on the trade. */
export function useTradeAction(name: TradeStep, { id }: TradeDetail): TradeAction {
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
    ...takeTradeStep(id, name),
  });

  return { label, busy: isPending, onPress: mutate };
}
