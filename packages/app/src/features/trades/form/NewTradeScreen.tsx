import type { TradeValues } from '@tarazu/domain/trades';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '#features';
import type { PostKey } from './postOnce';
import type { TradeForm } from './values';

import { useEffect, useState } from 'react';
import { atom } from 'nanostores';

import { addDays } from '@tarazu/domain/days';
import { isState } from '@tarazu/domain/places';
import { DEFAULT_PAYMENT_TERMS, DEFAULT_VALIDITY_DAYS, tradeFormSchema } from '@tarazu/domain/trades';
import { tradeUnit } from '@tarazu/domain/units';
import { askToNotify } from '#features/alerts';
import { useCommodity } from '#features/catalogue';
import { useLanguage, useT } from '#i18n';
import { useTrade } from '#queries/trades';
import { router, today, useUser } from '#state';
import { Notice, Screen, ScreenFor, SubmitButton, toast, useForm, useLeaveGuard } from '#ui';
import { DocumentsSection } from '../documents/DocumentsSection';
import { dropHeldUploads, releaseHeldUploads } from '../documents/uploads';
import { $draft, $draftKey, readDraft } from './draft';
import { EssentialFields } from './EssentialFields';
import { FurtherFields } from './FurtherFields';
import { postOnce } from './postOnce';
import { valuesOf } from './values';

type Params = ScreenProps<'NewTrade'>['params'];

/** Names the draft's files. A copy's are named by the trade that it copies. */
const DRAFT = 'draft';

/** The date that was chosen, unless it has passed. */
function validityFrom(chosen = ''): string {
  return chosen >= today() ? chosen : addDays(today(), DEFAULT_VALIDITY_DAYS);
}

function usePostingForm(
  heldFor: string,
  $key: PostKey,
  defaultValues: Partial<TradeValues>,
  onPosted?: () => void,
): TradeForm {
  const t = useT();
  const [keyAtOpening] = useState(() => $key.get());
  return useForm({
    schema: tradeFormSchema,
    defaultValues,
    async onSubmit(input) {
      const trade = await postOnce($key, tradeFormSchema.encode(input), $key.get() === keyAtOpening);
      onPosted?.();
      releaseHeldUploads(heldFor, trade.id);
      toast.success(t('trades.form.posted'));
      router.replace('TradeDetail', { tradeId: trade.id });
      void askToNotify();
    },
  });
}

function PostingScreen({
  form,
  heldFor,
  children,
}: {
  form: TradeForm;
  heldFor: string;
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  return (
    <Screen footer={<SubmitButton form={form} label={t('trades.form.post')} />}>
      {children}
      <EssentialFields form={form} />
      <FurtherFields form={form} />
      <DocumentsSection heldFor={heldFor} />
    </Screen>
  );
}

/** What is typed here is kept as a draft, so leaving loses nothing and asks nothing. */
function DraftedTrade({ params, onDiscard }: { params: Params; onDiscard: () => void }): ReactElement {
  const t = useT();
  const { state, district } = useUser();
  const [draft] = useState(readDraft);
  const [mayBePosted] = useState(() => $draftKey.get() !== null);
  useEffect(() => {
    if (!draft) $draftKey.set(null);
  }, [draft]);
  const blank: Partial<TradeValues> = {
    side: params.side === 'buy' ? 'buy' : 'sell',
    commodityId: params.commodityId,
    unit: tradeUnit(useCommodity(params.commodityId)?.unit ?? 'quintal'),
    deliveryTerms: 'ex_warehouse',
    state: state && isState(state) ? state : undefined,
    district: district ?? undefined,
    paymentTerms: DEFAULT_PAYMENT_TERMS[useLanguage()],
  };
  const form = usePostingForm(
    DRAFT,
    $draftKey,
    { finalWeight: 'received', ...(draft ?? blank), validUntil: validityFrom(draft?.validUntil) },
    () => $draft.set(null),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && $draft.set({ ...values }),
      }),
    [form],
  );

  return (
    <PostingScreen form={form} heldFor={DRAFT}>
      {draft && (
        <Notice
          inset
          icon="history"
          message={t(mayBePosted ? 'trades.form.draftMayBePosted' : 'trades.form.draftKept')}
          action={{ label: t('trades.form.startAfresh'), onPress: onDiscard }}
        />
      )}
    </PostingScreen>
  );
}

function CopiedTrade({ sourceId, values }: { sourceId: string; values: TradeValues }): ReactElement {
  const [$key] = useState<PostKey>(() => atom(null));
  const deliverBy = (values.deliverBy ?? '') >= today() ? values.deliverBy : null;
  const form = usePostingForm(sourceId, $key, { ...values, deliverBy, validUntil: validityFrom() });
  useLeaveGuard(form);
  return <PostingScreen form={form} heldFor={sourceId} />;
}

function CopyOf({ tradeId }: { tradeId: string }): ReactElement {
  return (
    <ScreenFor query={useTrade(tradeId)}>
      {(trade) => <CopiedTrade sourceId={tradeId} values={valuesOf(trade)} />}
    </ScreenFor>
  );
}

export default function NewTradeScreen({ params }: ScreenProps<'NewTrade'>): ReactElement {
  const [discarded, setDiscarded] = useState(0);
  if (params.copyOf) return <CopyOf tradeId={params.copyOf} />;

  const discard = (): void => {
    $draft.set(null);
    $draftKey.set(null);
    dropHeldUploads(DRAFT);
    setDiscarded(discarded + 1);
  };
  return <DraftedTrade key={discarded} params={params} onDiscard={discard} />;
}
