import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenName } from '#state';

import { Fragment, useMemo } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';

import { useT } from '#i18n';
import { GestureRoot } from '#platform/gestures';
import { useUser } from '#state';
import { isTab } from '#state/router';
import { EmptyState, Screen, ScreenPlaceContext } from '#ui';
import { LazyScreen } from './LazyScreen';
import { OPENING_SCREENS, SCREENS } from './registry';

const NO_PARAMS = {};

/** Draws whichever screen its route names. */
export function RoutedScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const { goBack, setParams } = useNavigation<NavigationProp<ParamListBase>>();
  const { name, params = NO_PARAMS } = useRoute();
  const { title, load, allows, hasChart } = SCREENS[name as ScreenName];
  const Root = hasChart ? GestureRoot : Fragment;
  const place = useMemo(
    () => ({ title: t(title), isTab: isTab(name), goBack: isTab(name) ? undefined : goBack }),
    [t, title, name, goBack],
  );

  return (
    <ScreenPlaceContext value={place}>
      {!allows || allows(user) ? (
        <Root>
          <LazyScreen
            load={load}
            isOpening={OPENING_SCREENS.includes(name as ScreenName)}
            props={{ params, setParams }}
          />
        </Root>
      ) : (
        <Screen>
          <EmptyState icon="lock" title={t('states.unavailableTitle')} message={t('states.notAllowed')} />
        </Screen>
      )}
    </ScreenPlaceContext>
  );
}
