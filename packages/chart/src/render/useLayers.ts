import type { SkCanvas, SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { Axes } from '../layout/panorama';
import type { Scene } from '../layout/scene';
import type { SharedView } from '../viewport/sharedView';
import type { Stage } from './stage';

import { useEffect } from 'react';
import { Skia } from '@shopify/react-native-skia';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { panoramaFor, placePanorama } from '../layout/panorama';
import { readViewport } from '../viewport/sharedView';
import { drawOverlay, overlayFollowsDays } from './overlayLayer';
import { drawPanorama } from './panoramaLayer';
import { closeStage, openStage, pruneLabels } from './stage';

export interface Layers {
  panoramaPicture: DerivedValue<SkPicture>;
  panoramaTransform: DerivedValue<({ translateX: number } | { scaleX: number })[]>;
  overlayPicture: DerivedValue<SkPicture>;
}

/** Without a stage, the picture is blank. */
function record(stage: Stage | null, draw: (canvas: SkCanvas, stage: Stage) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (stage) {
    pruneLabels(stage);
    draw(canvas, stage);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Null until the chart has room to draw in. */
function useStage(scene: Scene, fonts: SkTypefaceFontProvider): SharedValue<Stage | null> {
  const stage = useSharedValue<Stage | null>(null);
  useEffect(() => {
    const { daysWidth, linesTop, linesBottom } = scene.frame;
    if (daysWidth <= 0 || linesBottom <= linesTop) return;
    scheduleOnUI(() => stage.set(openStage(scene, fonts)));
    return () =>
      scheduleOnUI(() => {
        const open = stage.get();
        stage.set(null);
        if (open) closeStage(open);
      });
  }, [stage, scene, fonts]);
  return stage;
}

/** Each picture is recorded on the UI thread, and only when something that it shows has changed. */
export function useLayers(scene: Scene, fonts: SkTypefaceFontProvider, view: SharedView): Layers {
  const { end, span, crosshair, motion } = view;
  const stage = useStage(scene, fonts);

  const panorama = useDerivedValue(() => {
    const open = stage.get();
    if (!open) return null;
    open.panorama = panoramaFor(open.scene, readViewport({ end, span }), motion.get(), open.panorama);
    return open.panorama;
  });

  const panoramaPicture = useDerivedValue(() => {
    const laidOut = panorama.get();
    return record(stage.get(), (canvas, open) => laidOut && drawPanorama(canvas, open, laidOut));
  });

  const panoramaTransform = useDerivedValue(() => {
    const [open, laidOut] = [stage.get(), panorama.get()];
    if (!open || !laidOut) return [];
    const { left, stretch } = placePanorama(open.scene.frame, laidOut, readViewport({ end, span }));
    return [{ translateX: left }, { scaleX: stretch }];
  });

  const overlayAxes = useDerivedValue((): Axes | null => {
    const [open, laidOut] = [stage.get(), panorama.get()];
    if (!open || !laidOut || !overlayFollowsDays(open.scene, laidOut, crosshair.get())) return laidOut;
    return { viewport: readViewport({ end, span }), values: laidOut.values };
  });

  const overlayPicture = useDerivedValue(() => {
    const axes = overlayAxes.get();
    return record(stage.get(), (canvas, open) => axes && drawOverlay(canvas, open, axes, crosshair.get()));
  });

  return { panoramaPicture, panoramaTransform, overlayPicture };
}
