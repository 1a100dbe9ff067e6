import type { ReactElement } from 'react';
import type { LotFormOf } from './formValues';

import { StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { IconButton, Row, Stack, Text, useIsWide } from '#ui';
import { PartyNameField } from '../parties/PartyNameField';
import { WeightFields } from '../shared/WeightFields';

interface PartFieldsProps {
  form: LotFormOf;
  index: number;
  byGross: boolean;
  recentBuyerIds: string[];
  /** Given while the lot has other parts. */
  onRemove?: () => void;
  onDone: () => void;
}

/** What one buyer took: bags, weight, rate and name. */
export function PartFields({ form, index, byGross, recentBuyerIds, onRemove, onDone }: PartFieldsProps): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const Line = isWide ? Row : Stack;
  const title = t('lots.part', { number: index + 1 });
  const remove = onRemove && (
    <IconButton
      icon="trash-2"
      tone="muted"
      label={t('common.remove')}
      onPress={onRemove}
      style={isWide && styles.underLabels}
    />
  );
  return (
    <Line gap="sm" align="stretch" role="group" aria-label={title}>
      {!isWide && remove && (
        <Row>
          <Text bold grow>
            {title}
          </Text>
          {remove}
        </Row>
      )}
      <View style={isWide && styles.figures}>
        <WeightFields
          form={form}
          at={`sales.${index}.`}
          byGross={byGross}
          inOneRow={isWide}
          onDone={() => form.focus(`sales.${index}.buyerName`)}
        />
      </View>
      <PartyNameField
        grow={isWide}
        form={form}
        name={`sales.${index}.buyerName`}
        idName={`sales.${index}.buyerId`}
        label={t('lots.buyer')}
        rankOf={({ id }) => (recentBuyerIds.includes(id) ? 0 : 1)}
        // A name that Enter has just filled in is seen before the lot is saved.
        onEnter={(wasFilledIn) => wasFilledIn || onDone()}
      />
      {isWide && remove}
    </Line>
  );
}

const styles = StyleSheet.create({ figures: { flex: 2.4 }, underLabels: { marginTop: 27 } });
