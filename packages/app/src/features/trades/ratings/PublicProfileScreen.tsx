import type { PublicProfile, TradeSide } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { StyleSheet } from 'react-native';

import { formatNumber } from '@tarazu/domain/format';
import { formatRating, shareFulfilled, TRADE_SIDES } from '@tarazu/domain/trades';
import { usePlaceName } from '#features/catalogue';
import { ReportOrBlock } from '#features/moderation';
import { joinFacts, useFormat, useT } from '#i18n';
import { usePublicProfile } from '#queries/ratings';
import { useMarket } from '#queries/trades';
import {
  Divider,
  Icon,
  ListRow,
  LoadMore,
  ProgressBar,
  Row,
  Screen,
  ScreenFor,
  Section,
  Stack,
  Stars,
  Stat,
  Text,
} from '#ui';
import { TradeCard } from '../list/TradeCard';

const TRADES_AT_A_TIME = 3;

function StarBars({ profile: { starCounts, ratingCount } }: { profile: PublicProfile }): ReactElement {
  const t = useT();
  const bars = starCounts.map((count, index) => ({ count, stars: index + 1 })).reverse();
  return (
    <Stack gap="none">
      {bars.map(({ stars, count }) => (
        <Row key={stars}>
          <Text variant="caption">{stars}</Text>
          <Icon name="star" size={12} filled />
          <Stack grow>
            <ProgressBar label={t('trades.rating.stars', { count: stars })} value={count / ratingCount} />
          </Stack>
          <Text variant="caption" align="right" style={styles.tally}>
            {count}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function TradesOf({ ownerId, side }: { ownerId: string; side: TradeSide }): ReactElement | null {
  const t = useT();
  const trades = useMarket({ ownerId, side, limit: TRADES_AT_A_TIME });
  if (!trades.data?.length) return null;
  return (
    <Section title={t(`trades.profile.${side}`)}>
      {trades.data.map((trade) => (
        <TradeCard key={trade.id} trade={trade} />
      ))}
      <LoadMore query={trades} />
    </Section>
  );
}

function ProfileView({ profile }: { profile: PublicProfile }): ReactElement {
  const t = useT();
  const format = useFormat();
  const placeName = usePlaceName();
  const { id, name, roleType, ratingCount, comments, dealsFulfilled, dealsFailed } = profile;
  const share = shareFulfilled(profile);
  return (
    <Screen actions={<ReportOrBlock userId={id} userName={name} />}>
      <Stack padded gap="lg">
        <Stack gap="none">
          <Text variant="title">{name}</Text>
          <Text tone="muted">
            {joinFacts(roleType && t(`roles.${roleType}`), placeName(profile.state, profile.district))}
          </Text>
          <Text variant="caption">{t('trades.profile.since', { month: format.month(profile.memberSince) })}</Text>
        </Stack>
        <Row align="flex-start">
          <Stat
            grow
            size="large"
            label={t('trades.profile.rating')}
            value={ratingCount > 0 ? formatRating(profile.ratingAvg) : t('trades.rating.new')}
            hint={ratingCount > 0 ? t('trades.profile.ratings', { count: ratingCount }) : t('trades.rating.none')}
          />
          <Stat grow size="large" label={t('trades.profile.deals')} value={formatNumber(profile.completedDeals)} />
          {share !== null && (
            <Stat
              grow
              size="large"
              label={t('deals.trackRecord.title')}
              value={`${share}%`}
              hint={t('deals.trackRecord.tally', { fulfilled: dealsFulfilled, deals: dealsFulfilled + dealsFailed })}
            />
          )}
        </Row>
        {ratingCount > 0 && <StarBars profile={profile} />}
      </Stack>
      <Divider />
      {TRADE_SIDES.map((side) => (
        <TradesOf key={side} ownerId={id} side={side} />
      ))}
      <Section
        title={t('trades.profile.comments')}
        hint={t(comments.length > 0 ? 'trades.profile.commentsHint' : 'trades.profile.noComments')}
      >
        {comments.map(({ stars, comment, month }, index) => (
          <ListRow
            key={index}
            title={comment}
            subtitle={
              <Row>
                <Stars count={stars} />
                <Text variant="caption">{format.month(month)}</Text>
              </Row>
            }
          />
        ))}
      </Section>
    </Screen>
  );
}

export default function PublicProfileScreen({ params: { userId: id } }: ScreenProps<'PublicProfile'>): ReactElement {
  return <ScreenFor query={usePublicProfile(id)}>{(profile) => <ProfileView profile={profile} />}</ScreenFor>;
}

const styles = StyleSheet.create({
  tally: { minWidth: 28 },
});
