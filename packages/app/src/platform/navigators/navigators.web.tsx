// The phone's routers, without the headers, tab bar and animations of its navigators, which a browser would never show.
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';
import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** A screen that is not showing keeps its state, out of reach of the keyboard and of screen readers. */
function Scene({ isShowing, children }: { isShowing: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!isShowing} style={isShowing ? styles.shown : styles.hidden}>
      {children}
    </View>
  );
}

function StackNavigator(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} isShowing={index === state.index}>
        {descriptors[key]?.render()}
      </Scene>
    )),
  );
}

interface TabNavigatorProps {
  tabBar: (props: { state: NavigationState }) => ReactNode;
  children: ReactNode;
}

function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);

  return render(
    <>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isShowing={index === state.index}>
          {opened.includes(index) && descriptors[key]?.render()}
        </Scene>
      ))}
      {tabBar({ state })}
    </>,
  );
}

export const RootStack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({ shown: { flex: 1, overflow: 'hidden' }, hidden: { display: 'none' } });
