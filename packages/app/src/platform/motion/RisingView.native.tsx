import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { RISE_DISTANCE, RISE_MS } from './rise';

/** Rises into its place as it appears. */
export function RisingView({ style, ...props }: ViewProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(RISE_DISTANCE));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
