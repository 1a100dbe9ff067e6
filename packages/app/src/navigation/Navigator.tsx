import type { NavigationState, Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenName } from '#state';
import type { Theme } from '#ui';

import { useMemo } from 'react';
import { DefaultTheme, getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';

import { useT } from '#i18n';
import { RootStack, Tabs } from '#platform/navigators';
import { connectRouter, HOME, navigationRef, TABS } from '#state/router';
import { ConfirmHost, Row, Stack, useIsWide, useTheme } from '#ui';
import { Background } from './Background';
import { linking, routeOf } from './linking';
import { SCREENS, STACK_SCREEN_NAMES } from './registry';
import { RoutedScreen } from './RoutedScreen';
import { BottomBar, SideRail } from './TabBar';

function Home(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <BottomBar current={state.routes[state.index]?.name} />}
    >
      {TABS.map((name) => (
        <Tabs.Screen key={name} name={name} component={RoutedScreen} />
      ))}
    </Tabs.Navigator>
  );
}

/** The rail stands beside the whole stack, so that it stays in view on inner screens. */
function RailLayout({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const [home] = state.routes;
  return (
    <Row grow gap="none" align="stretch">
      {isWide && <SideRail current={(home && getFocusedRouteNameFromRoute(home)) ?? TABS[0]} />}
      <Stack grow gap="none">
        {children}
      </Stack>
    </Row>
  );
}

function navigationTheme({ name, colors }: Theme): NavigationTheme {
  const { accent, background, strong, hairline } = colors;
  return {
    dark: name === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, notification: accent, background, card: background, text: strong, border: hairline },
  };
}

export default function Navigator(): ReactElement {
  const t = useT();
  const theme = useTheme();
  const pageTitle = (name = ''): string =>
    (name in SCREENS ? `${t(SCREENS[name as ScreenName].title)} · ` : '') + t('app.name');

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={useMemo(() => navigationTheme(theme), [theme])}
        documentTitle={{ formatter: (_options, route) => pageTitle(route?.name) }}
        onReady={() => connectRouter(routeOf)}
      >
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => <RailLayout state={state}>{children}</RailLayout>}
        >
          <RootStack.Screen name={HOME} component={Home} />
          {STACK_SCREEN_NAMES.map((name) => (
            <RootStack.Screen key={name} name={name} component={RoutedScreen} />
          ))}
        </RootStack.Navigator>
        <Background />
      </NavigationContainer>
      <ConfirmHost />
    </>
  );
}
