'worklet';

import type { SkParagraphBuilder, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Panorama } from '../layout/panorama';
import type { Scene } from '../layout/scene';
import type { Label } from './labels';
import type { Paints } from './paints';

import { Skia } from '@shopify/react-native-skia';

import { forgetLabels } from './labels';

/** A scene with all that is kept from one frame of it to the next. It is made and used on the UI thread only. */
export interface Stage {
  scene: Scene;
  typesetter: SkParagraphBuilder;
  labels: Map<string, Label>;
  paints: Paints;
  panorama: Panorama | null;
}

export function openStage(scene: Scene, fonts: SkTypefaceFontProvider): Stage {
  const typesetter = Skia.ParagraphBuilder.Make({}, fonts);
  return { scene, typesetter, labels: new Map(), paints: new Map(), panorama: null };
}

/** Frees what Skia holds for the stage. In a browser the garbage collector never does. */
export function closeStage(stage: Stage): void {
  forgetLabels(stage);
  stage.paints.forEach((paint) => paint.dispose());
  // Whatever its type says, a phone's paragraph builder has no such method.
  stage.typesetter.dispose?.();
}
