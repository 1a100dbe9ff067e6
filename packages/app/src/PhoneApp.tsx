import type { ReactElement } from 'react';

import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { App } from './App';

/** On Android the chart's gestures need this root above every scroll view. A browser needs none, and is spared the download. */
export function PhoneApp(): ReactElement {
  return (
    <GestureHandlerRootView>
      <App />
    </GestureHandlerRootView>
  );
}
