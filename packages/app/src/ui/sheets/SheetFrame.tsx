import type { ReactElement, ReactNode, Ref } from 'react';
import type { SheetHandle } from './useExit';

import { useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '#i18n';
import { RisingView } from '#platform/motion';
import { IconButton } from '../controls/IconButton';
import { ToastHost } from '../feedback/toast';
import { Scroller } from '../layout/Scroller';
import { Text } from '../Text';
import { makeStyles, radius, space, useIsWide } from '../theme';
import { useExit } from './useExit';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the content: the sheet's buttons. */
  footer?: ReactNode;
  /** Turn it off for rows, which run from edge to edge. */
  padded?: boolean;
  /** Turn it off when the child is a list. The sheet then takes its full height, so it holds still during a search. */
  scroll?: boolean;
  ref?: Ref<SheetHandle>;
  children?: ReactNode;
}

/** An open sheet: at the bottom of a phone, and in the middle of a wide screen. `above` is a sheet opened over it. */
export function SheetFrame({
  title,
  onClose,
  footer,
  padded = true,
  scroll = true,
  ref,
  children,
  above,
}: SheetFrameProps & { above?: ReactNode }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const exit = useExit(ref);

  // A keyboard left open by the field underneath could cover the sheet, which hears only of one that opens later.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <Modal
      {...exit}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android, SheetKeyboard.kt makes the room. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'ios'}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <TouchableWithoutFeedback accessible={false} focusable={false} onPress={() => onClose()}>
          <View style={StyleSheet.absoluteFill} />
        </TouchableWithoutFeedback>
        <View style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}>
          <RisingView
            style={[styles.sheet, isWide ? styles.wideSheet : { paddingBottom: insets.bottom }, !scroll && styles.tall]}
          >
            <View style={styles.head}>
              <Text variant="heading" role="heading" aria-level={2} grow style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" tone="muted" label={t('common.close')} onPress={onClose} />
            </View>
            {scroll ? (
              <Scroller style={styles.fitted} contentContainerStyle={padded && styles.padded}>
                {children}
              </Scroller>
            ) : (
              <View style={[styles.fill, padded && styles.padded]}>{children}</View>
            )}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </RisingView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
      {above}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  wideSheet: { borderWidth: 1, borderRadius: radius.sheet },
  tall: { height: 680 },
  fill: { flex: 1 },
  // A scroll view grows by default, which on a phone would stretch the sheet to the top of the screen.
  fitted: { flexGrow: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { paddingVertical: space.sm },
  padded: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
