import type { ReactElement, ReactNode } from 'react';
import type { TitleBarProps } from './TitleBar';

import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_CLEARANCE } from '../controls/FloatingAction';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { makeStyles, space, useIsWide } from '../theme';
import { ScreenPlaceContext } from './ScreenPlace';
import { Scroller } from './Scroller';
import { TitleBar } from './TitleBar';
import { usePullToRefresh } from './usePullToRefresh';

const MAX_WIDTHS = { narrow: 480, regular: 760, wide: 1200 };

interface ScreenProps extends TitleBarProps {
  /** Stays under the title bar while the content scrolls: search, filters, segments. It has no margin of its own. */
  header?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  /** A `FloatingAction`. */
  floating?: ReactNode;
  /** Turn it off when the child is a list, which scrolls by itself. */
  scroll?: boolean;
  /** A margin around the content and gaps between its children, as forms want. */
  padded?: boolean;
  /** No rule under the title bar, for a screen with no title. */
  bare?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  floating,
  scroll = true,
  padded,
  bare,
  width = 'regular',
  onRefresh,
  children,
  ...titleBar
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshControl = usePullToRefresh(onRefresh);
  const standsOnTabBar = useContext(ScreenPlaceContext).isTab && !isWide;

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: standsOnTabBar ? 0 : insets.bottom,
  };
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-safeArea.paddingBottom} style={styles.screen}>
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={!bare && styles.top}>
          <View style={column}>
            <TitleBar {...titleBar} />
            {header}
          </View>
        </View>
        <ConnectionBanner column={column} />
        <View style={styles.fill}>
          {scroll ? (
            <Scroller
              refreshControl={refreshControl}
              contentContainerStyle={[
                column,
                styles.scrolled,
                padded && styles.padded,
                !!floating && styles.underFloating,
              ]}
            >
              {children}
            </Scroller>
          ) : (
            <View style={[column, styles.fill, padded && styles.padded]}>{children}</View>
          )}
          {!!floating && <View style={[column, styles.floating]}>{floating}</View>}
        </View>
        {!!footer && (
          <View style={styles.bottom}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  top: { borderBottomWidth: 1, borderColor: colors.hairline },
  scrolled: { flexGrow: 1, paddingBottom: space.xl },
  padded: { gap: space.lg, paddingTop: space.lg, paddingHorizontal: space.lg },
  underFloating: { paddingBottom: FLOATING_CLEARANCE },
  floating: { position: 'absolute', bottom: 0, alignItems: 'flex-end', padding: space.lg, pointerEvents: 'box-none' },
  bottom: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
