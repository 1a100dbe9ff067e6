import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { useT } from '#i18n';
import { updateApp } from '#platform/update';
import { $isOutdated, useIsOnline } from '#state';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, space, tint } from '../theme';
import { useAction } from '../useAction';
import { Notice } from './Notice';

/** It blocks nothing: the books and the last prices are on the device, and still of use. */
function UpdateNotice(): ReactElement {
  const t = useT();
  const update = useAction({ run: updateApp });
  return (
    <Notice
      inset
      kind="warning"
      icon="download"
      title={t('states.outdatedTitle')}
      message={t('states.outdatedMessage')}
      action={{ label: t('states.update'), onPress: () => update.mutate(), busy: update.isPending }}
    />
  );
}

export function ConnectionBanner({ column }: { column: ViewProps['style'] }): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  const isOutdated = useStore($isOutdated);
  if (useIsOnline())
    return isOutdated ? (
      <View style={column}>
        <UpdateNotice />
      </View>
    ) : null;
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
