import type { TradeDetail, TradeValues } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Words } from '#i18n';
import type { Question } from '#ui';

import { useState } from 'react';
import { compact, uniq } from 'es-toolkit';

import { standingOffer, tradeFormSchema, voidsOffers } from '@tarazu/domain/trades';
import { useT, useWords } from '#i18n';
import { editTrade, useTrade } from '#queries/trades';
import { router } from '#state';
import { confirm, EmptyState, Notice, Screen, ScreenFor, SubmitButton, toast, useForm, useLeaveGuard } from '#ui';
import { DocumentsSection } from '../documents/DocumentsSection';
import { EssentialFields } from './EssentialFields';
import { FurtherFields } from './FurtherFields';
import { changesTo, valuesOf } from './values';

/** Says what an edit does to the offers on the table, where the owner might expect otherwise. */
function questionAboutOffers(
  { t, format }: Words,
  trade: TradeDetail,
  changes: Partial<TradeValues>,
): Question | undefined {
  const standing = compact(trade.negotiations.map(standingOffer));
  const count = standing.length;
  if (count === 0) return undefined;
  if (voidsOffers(trade, { ...trade, ...changes })) {
    return {
      title: t('trades.form.voidQuestion'),
      message: t('trades.form.voidWarning', { count }),
      confirmLabel: t('trades.form.changeTerms'),
    };
  }
  if (!changes.pricePerUnit && !changes.validUntil) return undefined;

  const ownPrices = uniq(
    standing.filter(({ fromParty }) => fromParty === 'owner').map(({ price }) => format.price(price, trade.unit)),
  );
  return {
    title: t('trades.form.standQuestion'),
    message: t('trades.form.standWarning', { count }),
    details: ownPrices.length > 0 && (
      <Notice kind="warning" message={t('trades.form.ownOffersStand', { prices: ownPrices.join(', ') })} />
    ),
    confirmLabel: t('common.save'),
  };
}

function EditTrade({ trade }: { trade: TradeDetail }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [original] = useState(() => valuesOf(trade));
  const hasOffers = trade.status === 'negotiating';

  const form = useForm({
    schema: tradeFormSchema,
    defaultValues: original,
    async onSubmit(input) {
      const changes = changesTo(original, tradeFormSchema.encode(input));
      const question = questionAboutOffers(words, trade, changes);
      if (question && !(await confirm(question))) return;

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
