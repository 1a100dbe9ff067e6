import type { SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { Panorama } from '../layout/panorama';
import type { Scene } from '../layout/scene';
import type { Stage } from '../render/pen';
import type { SharedView } from '../viewport/sharedView';
import type { Supplies } from './skiaPen';

import { useEffect } from 'react';
import { Skia } from '@shopify/react-native-skia';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { panoramaFor, placePanorama } from '../layout/panorama';
import { drawOverlay, overlayAxes } from '../render/overlayLayer';
import { drawPanorama } from '../render/panoramaLayer';
import { readViewport } from '../viewport/sharedView';
import { closeSupplies, openSupplies, skiaPen } from './skiaPen';

interface Layers {
  panoramaPicture: DerivedValue<SkPicture>;
  panoramaTransform: DerivedValue<({ translateX: number } | { scaleX: number })[]>;
  overlayPicture: DerivedValue<SkPicture>;
}

/** A scene with all that is kept from one frame of it to the next. It is made and used on the UI thread only. */
interface Easel {
  scene: Scene;
  supplies: Supplies;
  panorama: Panorama | null;
}

/** Without an easel, the picture is blank. */
function record(easel: Easel | null, draw: (stage: Stage) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (easel) draw({ scene: easel.scene, pen: skiaPen(canvas, easel.scene.frame, easel.supplies) });
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function useEasel(scene: Scene, fonts: SkTypefaceFontProvider): SharedValue<Easel | null> {
  const easel = useSharedValue<Easel | null>(null);
  useEffect(() => {
    scheduleOnUI(() => easel.set({ scene, supplies: openSupplies(fonts), panorama: null }));
    return () =>
      scheduleOnUI(() => {
        const open = easel.get();
        easel.set(null);
        if (open) closeSupplies(open.supplies);
      });
  }, [easel, scene, fonts]);
  return easel;
}

/** Each picture is recorded on the UI thread, and only when something that it shows has changed. */
export function useLayers(scene: Scene, fonts: SkTypefaceFontProvider, view: SharedView): Layers {
  const { end, span, crosshair, motion } = view;
  const easel = useEasel(scene, fonts);

  const panorama = useDerivedValue(() => {
    const open = easel.get();
    if (!open) return null;
    open.panorama = panoramaFor(open.scene, readViewport({ end, span }), motion.get(), open.panorama);
    return open.panorama;
  });

  const panoramaPicture = useDerivedValue(() => {
    const laidOut = panorama.get();
    return record(easel.get(), (stage) => laidOut && drawPanorama(stage, laidOut));
  });

  const panoramaTransform = useDerivedValue(() => {
    const [open, laidOut] = [easel.get(), panorama.get()];
    if (!open || !laidOut) return [];
    const { left, stretch } = placePanorama(open.scene.frame, laidOut, readViewport({ end, span }));
    return [{ translateX: left }, { scaleX: stretch }];
  });

  const axesInView = useDerivedValue(() => {
    const [open, laidOut] = [easel.get(), panorama.get()];
    return open && laidOut && overlayAxes(open.scene, laidOut, readViewport({ end, span }), crosshair.get());
  });

  const overlayPicture = useDerivedValue(() => {
    const axes = axesInView.get();
    return record(easel.get(), (stage) => axes && drawOverlay(stage, axes, crosshair.get()));
  });

  return { panoramaPicture, panoramaTransform, overlayPicture };
}
