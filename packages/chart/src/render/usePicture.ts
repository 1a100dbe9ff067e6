import type { SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { DerivedValue } from 'react-native-reanimated';
import type { Scene } from '../layout/scene';
import type { SharedView } from '../viewport/sharedView';
import type { Stage } from './stage';

import { useEffect } from 'react';
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { readViewport } from '../viewport/sharedView';
import { drawChart } from './drawChart';
import { closeStage, openStage } from './stage';

/** On a phone the JS thread may still be reading an old picture, and the garbage collector frees it in time. */
const FREES_OWN_PICTURES = Platform.OS === 'web';

/** The chart as a picture, recorded on the UI thread whenever the scene, the viewport or the crosshair changes. */
export function usePicture(scene: Scene, fonts: SkTypefaceFontProvider, view: SharedView): DerivedValue<SkPicture> {
  const { end, span, crosshair } = view;
  const stage = useSharedValue<Stage | null>(null);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      stage.set(openStage(scene, fonts));
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        const open = stage.get();
        stage.set(null);
        if (open) closeStage(open);
      });
  }, [stage, scene, fonts]);

  const picture = useDerivedValue(() => {
    'worklet';
    const open = stage.get();
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    if (open) drawChart(canvas, open, readViewport({ end, span }), crosshair.get());
    const recorded = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recorded;
  });

  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (FREES_OWN_PICTURES && previous !== current) previous?.dispose();
    },
  );

  return picture;
}
