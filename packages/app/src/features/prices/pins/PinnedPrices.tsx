import type { PricePin } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { removePin } from '#queries/pricePins';
import { router } from '#state';
import { Button, IconButton, ListRow, PriceChange, Row, Text, useAction } from '#ui';
import { ListHead } from '../ListHead';
import { namesOf, selectionOf } from '../naming';
import { TrendLine } from '../TrendLine';

/** More than these would push the list itself off a small screen. */
const SHOWN_AT_FIRST = 3;

function PinRow({ pin, isEditing }: { pin: PricePin; isEditing: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const names = namesOf(pin, t, useLanguage());
  const unpin = useAction(removePin);
  const { latest } = pin;
  const title = <Text bold>{joinFacts(names.commodity, names.variety)}</Text>;
  const subtitle = joinFacts(
    names.mandi,
    latest && format.recentDay(latest.date),
    pin.unit !== 'quintal' && t(`perUnit.${pin.unit}`),
  );

  if (isEditing) {
    const label = t('prices.pins.unpinNamed', { name: joinFacts(names.commodity, names.mandi) });
    const action = (
      <IconButton icon="pin-off" label={label} disabled={unpin.isPending} onPress={() => unpin.mutate(pin.id)} />
    );
    return <ListRow title={title} subtitle={subtitle} action={action} />;
  }
  return (
    <ListRow
      testID="pin"
      title={title}
      subtitle={subtitle}
      chevron={false}
      onPress={() => router.open('CommodityDetail', selectionOf(pin))}
      value={
        <Row>
          <TrendLine {...pin.trend} />
          <View style={styles.figures}>
            <Text variant="heading">{latest ? formatRupees(latest.price) : NO_VALUE}</Text>
            {pin.mandi ? (
              <PriceChange rupees={latest?.change} variant="caption" />
            ) : (
              <Text variant="micro">{t('prices.level')}</Text>
            )}
          </View>
        </Row>
      }
    />
  );
}

export const PinnedPrices = memo(function PinnedPrices({ pins }: { pins: PricePin[] }): ReactElement {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll || isEditing ? pins : pins.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <ListHead
        title={t('prices.pins.title')}
        action={
          <Button
            compact
            variant="plain"
            label={t(isEditing ? 'common.done' : 'common.edit')}
            onPress={() => setEditing(!isEditing)}
          />
        }
      />
      {shown.map((pin) => (
        <PinRow key={pin.id} pin={pin} isEditing={isEditing} />
      ))}
      {shown.length < pins.length && (
        <Button
          compact
          variant="plain"
          label={t('prices.pins.showAll', { count: pins.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ figures: { minWidth: 72, alignItems: 'flex-end' } });
