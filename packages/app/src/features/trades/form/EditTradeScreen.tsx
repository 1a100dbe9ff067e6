import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { standingOffer, tradeFormSchema, voidsOffers } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { editTrade, useTrade } from '#queries/trades';
import { router } from '#state';
import { confirm, EmptyState, Notice, Screen, ScreenFor, SubmitButton, toast, useForm, useLeaveGuard } from '#ui';
import { DocumentsSection } from '../documents/DocumentsSection';
import { EssentialFields } from './EssentialFields';
import { FurtherFields } from './FurtherFields';
import { changesTo, valuesOf } from './values';

function EditTrade({ trade }: { trade: TradeDetail }): ReactElement {
  const t = useT();
  const [original] = useState(() => valuesOf(trade));
  const hasOffers = trade.status === 'negotiating';
  const standing = trade.negotiations.filter(standingOffer);

  const form = useForm({
    schema: tradeFormSchema,
    defaultValues: original,
    async onSubmit(input) {
      const changes = changesTo(original, tradeFormSchema.encode(input));
      const maySave =
        standing.length === 0 ||
        !voidsOffers(trade, { ...trade, ...changes }) ||
        (await confirm({
          title: t('trades.form.voidQuestion'),
          message: t('trades.form.voidWarning', { count: standing.length }),
          confirmLabel: t('trades.form.changeTerms'),
        }));
      if (!maySave) return;

      await editTrade(trade.id, changes);
      toast.success(t('common.saved'));
      router.backTo('TradeDetail', { tradeId: trade.id });
    },
  });
  useLeaveGuard(form);

  return (
    <Screen footer={<SubmitButton form={form} label={t('common.save')} />}>
      {hasOffers && <Notice inset icon="lock" message={t('trades.form.lockedHint')} />}
      <EssentialFields form={form} isLocked={hasOffers} />
      <FurtherFields form={form} />
      <DocumentsSection trade={trade} />
    </Screen>
  );
}

export default function EditTradeScreen({ params }: ScreenProps<'EditTrade'>): ReactElement {
  const t = useT();
  return (
    <ScreenFor query={useTrade(params.tradeId)}>
      {(trade) =>
        trade.myParty === 'owner' ? (
          <EditTrade trade={trade} />
        ) : (
          <Screen>
            <EmptyState icon="lock" title={t('states.unavailableTitle')} message={t('states.notAllowed')} />
          </Screen>
        )
      }
    </ScreenFor>
  );
}
