import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormOf } from '#ui';

import { StyleSheet } from 'react-native';

import { messageText } from '@tarazu/domain/messages';
import { ratingInputSchema } from '@tarazu/domain/trades';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { rateDeal } from '#queries/ratings';
import { useTrade } from '#queries/trades';
import { router } from '#state';
import {
  EmptyState,
  Field,
  Icon,
  radius,
  Row,
  Screen,
  ScreenFor,
  space,
  Stack,
  Stars,
  SubmitButton,
  Text,
  TextField,
  toast,
  Touchable,
  useField,
  useForm,
  useLeaveGuard,
} from '#ui';
import { useTradeName } from '../shared/words';

const VERDICTS = ['veryBad', 'bad', 'fair', 'good', 'excellent'] as const;

function StarsField({ form }: { form: FormOf<typeof ratingInputSchema> }): ReactElement {
  const t = useT();
  const { value = 0, error, onChange } = useField(form, 'stars');
  const verdict = VERDICTS[value - 1];
  const label = t('trades.rate.stars');
  return (
    <Field
      label={label}
      error={error}
      hint={verdict ? t(`trades.rate.verdicts.${verdict}`) : t('trades.rate.starsHint')}
    >
      <Row role="radiogroup" aria-label={label} gap="xs">
        {VERDICTS.map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t('trades.rating.stars', { count: index + 1 })}
            aria-checked={name === verdict}
            onPress={() => onChange(index + 1)}
            style={styles.star}
          >
            <Icon name="star" size={36} tone={index < value ? 'accent' : 'muted'} filled={index < value} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

function RatingForm({ trade, name }: { trade: TradeDetail; name: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const tradeName = useTradeName(trade);
  const form = useForm({
    schema: ratingInputSchema,
    defaultValues: { tradeId: trade.id },
    async onSubmit(rating) {
      await rateDeal(rating);
      toast.success(t('trades.rate.thanks'));
      router.backTo('TradeDetail', { tradeId: trade.id });
    },
  });
  useLeaveGuard(form);

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('trades.rate.submit')} />}>
      <Stack gap="xs">
        <Text variant="title">{t('trades.rate.question', { name })}</Text>
        <Text tone="muted">
          {joinFacts(
            tradeName,
            format.quantity(trade.agreedQuantity ?? 0, trade.unit),
            format.price(trade.agreedPrice ?? trade.pricePerUnit, trade.unit),
          )}
        </Text>
      </Stack>
      <StarsField form={form} />
      <TextField
        form={form}
        name="comment"
        label={t('trades.rate.comment')}
        hint={t('trades.rate.commentHint')}
        optional
        multiline
      />
    </Screen>
  );
}

export default function RateScreen({ params }: ScreenProps<'Rate'>): ReactElement {
  const language = useLanguage();
  return (
    <ScreenFor query={useTrade(params.tradeId)}>
      {(trade) => {
        const { deal, myParty } = trade;
        if (deal && myParty && trade.status === 'completed' && !deal.myStars) {
          return <RatingForm trade={trade} name={(myParty === 'owner' ? deal.counterparty : trade.owner).name} />;
        }
        const reason = deal?.myStars ? 'already_rated' : 'rating_too_early';
        return (
          <Screen>
            <EmptyState icon="star" title={messageText(myParty ? reason : 'not_allowed', language)}>
              {!!deal?.myStars && <Stars count={deal.myStars} size={24} />}
            </EmptyState>
          </Screen>
        );
      }}
    </ScreenFor>
  );
}

const styles = StyleSheet.create({
  star: { padding: space.sm, borderRadius: radius.control },
});
