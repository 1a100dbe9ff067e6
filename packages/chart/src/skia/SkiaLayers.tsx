import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Scene } from '../layout/scene';
import type { SharedView } from '../viewport/sharedView';

import { Canvas, Group, Picture } from '@shopify/react-native-skia';

import { useLayers } from './useLayers';

/** One canvas: on a phone, a view's transform and a new picture need not reach the screen on the same frame. */
export function SkiaLayers(props: { scene: Scene; view: SharedView; fonts: SkTypefaceFontProvider }): ReactElement {
  const { width, height, plotRight } = props.scene.frame;
  const layers = useLayers(props.scene, props.fonts, props.view);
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
}
