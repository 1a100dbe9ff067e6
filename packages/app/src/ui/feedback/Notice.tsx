import type { ReactElement } from 'react';
import type { ButtonProps } from '../controls/Button';
import type { IconName } from '../Icon';

import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, space, tint, useTheme } from '../theme';

export const NOTICE_KINDS = {
  info: { icon: 'info', tone: 'muted' },
  success: { icon: 'circle-check', tone: 'up' },
  warning: { icon: 'triangle-alert', tone: 'warning' },
  error: { icon: 'circle-alert', tone: 'down' },
} as const;
export type NoticeKind = keyof typeof NOTICE_KINDS;

interface NoticeProps {
  kind?: NoticeKind;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
  /** Adds the screen's margin, among rows that run from edge to edge. */
  inset?: boolean;
}

export function Notice({ kind = 'info', icon, title, message, action, inset }: NoticeProps): ReactElement {
  const look = NOTICE_KINDS[kind];
  const backgroundColor = tint(useTheme().tones[look.tone], 0.1);
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, inset && styles.inset, { backgroundColor }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? look.icon} size={18} tone={look.tone} />
      </View>
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" bold>
            {title}
          </Text>
        )}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="plain" compact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  inset: { marginHorizontal: space.lg, marginVertical: space.sm },
  icon: { paddingTop: 1.5 },
  words: { flex: 1 },
  message: { fontWeight: '400' },
  action: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -space.sm },
});
