import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenName } from '#state';

import { useMemo } from 'react';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { useUser } from '#state';
import { isTab } from '#state/router';
import { EmptyState, Screen, ScreenPlaceContext } from '#ui';
import { LazyScreen } from './LazyScreen';
import { SCREENS } from './registry';

const NO_PARAMS = {};

/** Draws whichever screen its route names. */
export function RoutedScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const { goBack, setParams } = useNavigation<NavigationProp<ParamListBase>>();
  const { name, params = NO_PARAMS } = useRoute();
  const { title, load, allows } = SCREENS[name as ScreenName];
  const place = useMemo(
    () => ({ title: t(title), isTab: isTab(name), goBack: isTab(name) ? undefined : goBack }),
    [t, title, name, goBack],
  );

  return (
    <ScreenPlaceContext value={place}>
      {!allows || allows(user) ? (
        <LazyScreen load={load} props={{ params, setParams }} />
      ) : (
        <Screen>
          <EmptyState icon="lock" title={t('states.unavailableTitle')} message={t('states.notAllowed')} />
        </Screen>
      )}
    </ScreenPlaceContext>
  );
}

/** A browser only stacks the other tabs behind the current one, where the keyboard would still reach them. */
export function TabScene({ children }: { children: ReactElement }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={isHidden ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
