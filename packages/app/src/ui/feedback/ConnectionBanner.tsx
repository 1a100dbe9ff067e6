import type { ReactElement } from 'react';

import { View } from 'react-native';

import { useT } from '#i18n';
import { useIsOnline } from '#state';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, space, tint } from '../theme';

export function ConnectionBanner(): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={14} tone="warning" />
      <Text variant="caption" tone="strong">
        {t('states.noConnection')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    backgroundColor: tint(colors.warning),
  },
}));
