import type { ReactElement } from 'react';

import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { AsOf, space, Text } from '#ui';

/** What the prices below are for, and when the oldest of them was fetched. */
export function PricesAsOf({ times }: { times: (number | false)[] }): ReactElement | null {
  const t = useT();
  const known = compact(times);
  if (known.length === 0) return null;
  return (
    <View style={styles.line}>
      <View style={styles.time}>
        <AsOf time={Math.min(...known)} />
      </View>
      <Text variant="micro">{`₹ ${t('perUnit.quintal')}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg, marginVertical: -3 },
  time: { flex: 1 },
});
