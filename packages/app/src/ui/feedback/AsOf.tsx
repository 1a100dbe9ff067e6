import type { ReactElement } from 'react';

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormat, useT } from '#i18n';
import { useIsOnline } from '#state';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { space, TOUCH_TARGET, useTheme } from '../theme';

interface AsOfProps {
  /** The last successful fetch, such as a query's `dataUpdatedAt`. Nothing shows before the first. */
  time: number | string | null | undefined;
  /** Makes the line a button, which is how a browser refreshes: it has no pull to refresh. */
  onRefresh?: () => unknown;
  refreshing?: boolean;
}

export function AsOf({ time, onRefresh, refreshing }: AsOfProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();
  const tone = useIsOnline() ? 'muted' : 'warning';
  if (!time) return null;

  const text = t('states.asOf', { time: format.moment(time) });
  const line = (
    <>
      <Icon name="clock" size={13} tone={tone} />
      <Text variant="micro" tone={tone} grow>
        {text}
      </Text>
    </>
  );
  if (!onRefresh) return <View style={styles.line}>{line}</View>;
  return (
    <Touchable aria-label={`${text}. ${t('common.refresh')}`} onPress={onRefresh} style={[styles.line, styles.button]}>
      {line}
      {refreshing ? (
        <ActivityIndicator aria-hidden size="small" color={tones.muted} />
      ) : (
        <Icon name="refresh-cw" size={16} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.lg, paddingVertical: 6 },
  button: { minHeight: TOUCH_TARGET },
});
