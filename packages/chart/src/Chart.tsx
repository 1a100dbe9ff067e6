import type { ComponentType, ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Scene } from './layout/scene';
import type { ChartProps } from './props';
import type { SharedView } from './viewport/sharedView';

import { useImperativeHandle, useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { GestureArea } from './interaction/GestureArea';
import { useControls } from './interaction/useControls';
import { composeScene } from './layout/scene';

export interface LayersProps {
  scene: Scene;
  view: SharedView;
}

/** Fills its parent. The viewport and crosshair live outside React, so a gesture never renders this. */
export function Chart(props: ChartProps & { Layers: ComponentType<LayersProps> }): ReactElement {
  const { content, theme, language, summary, Layers, ref } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const scene = useMemo(
    () => composeScene(content, { width, height, pixelRatio: PixelRatio.get(), theme, language }),
    [content, width, height, theme, language],
  );
  const { controls, reset } = useControls(scene, props);
  useImperativeHandle(ref, () => ({ reset }), [reset]);
  const hasRoom = scene.frame.daysWidth > 0 && scene.frame.linesBottom > scene.frame.linesTop;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another one covers measures zero.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <GestureArea controls={controls}>
      <View accessible role="img" aria-label={summary} onLayout={measure} style={styles.fill}>
        {hasRoom && <Layers scene={scene} view={controls} />}
      </View>
    </GestureArea>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
