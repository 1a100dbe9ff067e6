import type { ReactElement, ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import type { ButtonProps } from '../controls/Button';
import type { IconName } from '../Icon';

import { range } from 'es-toolkit';
import { View } from 'react-native';

import { errorMessage, isRefused, NetworkError } from '#api';
import { useT } from '#i18n';
import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'busy'>;
  children?: ReactNode;
}

export function EmptyState({ icon = 'inbox', title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={26} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const t = useT();
  return <EmptyState icon="search" title={t('states.noMatches')} message={t('states.noMatchesHint')} />;
}

export function OfflineState({ onRetry }: { onRetry?: () => unknown }): ReactElement {
  const t = useT();
  return (
    <EmptyState
      icon="cloud-off"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const t = useT();
  if (error instanceof NetworkError) return <OfflineState onRetry={onRetry} />;
  if (isRefused(error))
    return <EmptyState icon="eye-off" title={t('states.unavailableTitle')} message={error.message} />;
  return (
    <EmptyState
      icon="circle-alert"
      title={t('states.errorTitle')}
      message={errorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** A grey block where content is about to be. It holds still, which costs a slow phone nothing. */
export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      {range(count).map((index) => (
        <View key={index} style={styles.skeletonRow}>
          <Stack gap="sm" grow>
            <Skeleton width={index % 2 ? '50%' : '70%'} />
            <Skeleton width="35%" height={10} />
          </Stack>
          <Skeleton width={64} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: 40,
  },
  emblem: {
    marginBottom: space.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  action: { marginTop: space.lg },
  block: { borderRadius: radius.chip, backgroundColor: colors.raised },
  skeletonRow: { flexDirection: 'row', padding: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
}));
