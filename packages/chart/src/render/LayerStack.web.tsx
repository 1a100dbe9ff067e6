import type { SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Frame } from '../layout/frame';
import type { Layers } from './useLayers';

import { memo } from 'react';
import { Canvas, Picture } from '@shopify/react-native-skia';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';

const SLIDING = { transformOrigin: 'left', willChange: 'transform' };

function Layer({
  picture,
  ...size
}: {
  picture: DerivedValue<SkPicture>;
  width: number;
  height: number;
}): ReactElement {
  // The garbage collector cannot see into CanvasKit's memory.
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) previous?.dispose();
    },
  );
  return (
    <Canvas style={{ position: 'absolute', ...size }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

/** The panorama has a canvas of its own, which the browser slides without calling CanvasKit at all. */
export const LayerStack = memo(function LayerStack({ frame, panoramaTransform, ...layers }: Layers & { frame: Frame }) {
  const { width, height, plotRight, panoramaWidth } = frame;
  const placement = useAnimatedStyle(() => ({ transform: panoramaTransform.get() }));
  return (
    <>
      <View style={{ position: 'absolute', width: plotRight, height, overflow: 'hidden' }}>
        <Animated.View style={[SLIDING, placement]}>
          <Layer picture={layers.panoramaPicture} width={panoramaWidth} height={height} />
        </Animated.View>
      </View>
      <Layer picture={layers.overlayPicture} width={width} height={height} />
    </>
  );
});
