import type { Frame } from '../layout/frame';
import type { Layers } from './useLayers';

import { memo } from 'react';
import { Canvas, Group, Picture } from '@shopify/react-native-skia';

/** One canvas: on a phone, a view's transform and a new picture need not reach the screen on the same frame. */
export const LayerStack = memo(function LayerStack({ frame, ...layers }: Layers & { frame: Frame }) {
  const { width, height, plotRight } = frame;
  return (
    <Canvas style={{ position: 'absolute', width, height }} colorSpace="srgb">
      <Group clip={{ x: 0, y: 0, width: plotRight, height }}>
        <Group transform={layers.panoramaTransform}>
          <Picture picture={layers.panoramaPicture} />
        </Group>
      </Group>
      <Picture picture={layers.overlayPicture} />
    </Canvas>
  );
});
