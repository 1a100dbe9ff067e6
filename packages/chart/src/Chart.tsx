import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ChartProps } from './types';

import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { useControls } from './interaction/useControls';
import { useGestures } from './interaction/useGestures';
import { useMouse } from './interaction/useMouse';
import { composeScene } from './layout/scene';
import { LayerStack } from './render/LayerStack';
import { useLayers } from './render/useLayers';

/** Fills its parent. The viewport and crosshair live in shared values, so a gesture never renders this. */
export function Chart(props: ChartProps & { fonts: SkTypefaceFontProvider }): ReactElement {
  const { content, theme, language, summary, fonts, ref } = props;
  const surface = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const scene = useMemo(
    () => composeScene(content, { width, height, pixelRatio: PixelRatio.get(), theme, language }),
    [content, width, height, theme, language],
  );
  const { controls, reset } = useControls(scene, props);
  const gestures = useGestures(controls);
  const layers = useLayers(scene, fonts, controls);
  useMouse(surface, controls);
  useImperativeHandle(ref, () => ({ reset }), [reset]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another one covers measures zero.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View ref={surface} accessible role="img" aria-label={summary} onLayout={measure} style={styles.fill}>
          {width > 0 && <LayerStack frame={scene.frame} {...layers} />}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
