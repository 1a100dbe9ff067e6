import type { Offer, PricedOffer, Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useRef, useState } from 'react';
import { partition } from 'es-toolkit';
import { ScrollView, View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { endedWithoutDeal, hasTerms, sideOf, totalValue } from '@tarazu/domain/trades';
import { joinFacts, useFormat, useT } from '#i18n';
import { Badge, Button, makeStyles, radius, Row, space, Text, tint, useTheme } from '#ui';
import { Outcome } from './Outcome';

/** A cheap phone should not have to draw a long thread to show its end. */
const SHOWN_AT_FIRST = 40;

function OfferTerms({ thread, offer }: { thread: Thread; offer: PricedOffer }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { unit } = thread.trade;
  const isLatest = offer.id === thread.latestOffer?.id;
  const stands = isLatest && !offer.lapsed && !endedWithoutDeal(thread.status);
  return (
    <>
      <Row>
        {thread.myParty && (
          <Text variant="caption">
            {t(offer.fromParty === thread.myParty ? 'trades.thread.yourOffer' : 'trades.thread.theirOffer')}
          </Text>
        )}
        {isLatest && thread.status === 'accepted' && (
          <Badge label={t('trades.threadStatus.accepted')} hue="up" icon="check" />
        )}
        {isLatest && offer.lapsed && <Badge label={t('trades.thread.lapsed')} hue="warning" />}
      </Row>
      <Text variant={stands ? 'title' : 'heading'} tone={stands ? 'strong' : 'muted'}>
        {format.price(offer.price, unit)}
      </Text>
      <Text variant="label" tone={stands ? 'strong' : 'muted'}>
        {joinFacts(format.quantity(offer.quantity, unit), formatRupees(totalValue(offer.price, offer.quantity)))}
      </Text>
    </>
  );
}

function Entry({ thread, entry }: { thread: Thread; entry: Offer }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { trade, myParty, counterparty } = thread;
  const { fromParty, message, createdAt } = entry;
  const offer = hasTerms(entry) ? entry : undefined;
  const rail = offer && { borderLeftWidth: 3, borderLeftColor: colors[sideOf(fromParty, trade.side)] };
  return (
    <View accessible style={[styles.entry, fromParty === (myParty ?? 'owner') && styles.mine, rail]}>
      {!myParty && <Text variant="caption">{(fromParty === 'owner' ? trade.owner : counterparty).name}</Text>}
      {offer && <OfferTerms thread={thread} offer={offer} />}
      {!!message && <Text selectable>{message}</Text>}
      {!offer && !message && <Text tone="muted">{t('trades.thread.erased')}</Text>}
      <Text variant="micro" align="right">
        {format.moment(createdAt)}
      </Text>
    </View>
  );
}

export function Entries({ thread }: { thread: Thread }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, thread.offers.length - SHOWN_AT_FIRST));
  // Showing the earlier entries is the one change of size that should not bring the newest into view.
  const [expandedAt, setExpandedAt] = useState<number>();
  const showEnd = (): void => {
    if (expandedAt !== thread.offers.length) scroller.current?.scrollToEnd({ animated: false });
  };
  const expand = (): void => {
    setHiddenCount(0);
    setExpandedAt(thread.offers.length);
  };

  const { agreedAt } = thread.trade;
  const [afterAgreement, bargaining] = partition(
    thread.offers.slice(hiddenCount),
    ({ createdAt }) => !!agreedAt && createdAt > agreedAt,
  );
  const draw = (entry: Offer): ReactElement => <Entry key={entry.id} thread={thread} entry={entry} />;

  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.entries}
      onContentSizeChange={showEnd}
      onLayout={showEnd}
    >
      {hiddenCount > 0 && <Button variant="plain" label={t('trades.thread.showEarlier')} onPress={expand} />}
      {bargaining.map(draw)}
      <Outcome thread={thread} />
      {afterAgreement.map(draw)}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entries: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, padding: space.lg },
  entry: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: tint(colors.accent, 0.1) },
}));
