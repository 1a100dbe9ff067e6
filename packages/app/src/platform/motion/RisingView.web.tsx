import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { RISE_DISTANCE, RISE_MS } from './rise';

/** A CSS animation needs no script, to download or to run. */
export function RisingView({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.rising]} />;
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ from: { transform: `translateY(${RISE_DISTANCE}px)` } }],
    animationDuration: `${RISE_MS}ms`,
    animationTimingFunction: 'ease-out',
  } as object,
});
