import type { ReactElement } from 'react';
import type { NoticeKind } from './Notice';

import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { errorMessage } from '#api';
import { showToast, ToastOutlet } from '#platform/toasts';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';
import { NOTICE_KINDS } from './Notice';

const BRIEF_MS = 3000;
const ERROR_MS = 6000;
const BELOW_TITLE_BAR = 60;

function show(kind: NoticeKind, message: string): void {
  showToast(<ToastCard kind={kind} message={message} />, kind === 'error' ? ERROR_MS : BRIEF_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  info: (message: string): void => show('info', message),
  success: (message: string): void => show('success', message),
  /** Takes words, or whatever was thrown. */
  error: (error: unknown): void => show('error', typeof error === 'string' ? error : errorMessage(error)),
};

function ToastCard({ kind, message }: { kind: NoticeKind; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={styles.toast}>
      <Icon name={NOTICE_KINDS[kind].icon} tone={NOTICE_KINDS[kind].tone} />
      <Text variant="label">{message}</Text>
    </View>
  );
}

/** The app has one, and so has each open sheet, since a sheet covers all that is outside it. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <ToastOutlet top={insets.top + BELOW_TITLE_BAR} />;
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
}));
