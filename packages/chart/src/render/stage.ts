'worklet';

import type { SkParagraph, SkParagraphBuilder, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Panorama } from '../layout/panorama';
import type { Scene } from '../layout/scene';
import type { Paints } from './paints';

import { Skia } from '@shopify/react-native-skia';

const MAX_KEPT_LABELS = 200;

/** Shaped text. It is a paragraph because Skia's plain text does not join Devanagari. */
export interface Label {
  paragraph: SkParagraph;
  width: number;
  /** From the paragraph's top to the middle of its digits. */
  middle: number;
}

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

function forgetLabels({ labels }: Stage): void {
  labels.forEach((label) => label.paragraph.dispose());
  labels.clear();
}

/** Call it between drawings, when no label is in use. */
export function pruneLabels(stage: Stage): void {
  if (stage.labels.size > MAX_KEPT_LABELS) forgetLabels(stage);
}

/** Frees what Skia holds for the stage. In a browser the garbage collector never does. */
export function closeStage(stage: Stage): void {
  forgetLabels(stage);
  stage.paints.forEach((paint) => paint.dispose());
  // Whatever its type says, a phone's paragraph builder has no such method.
  stage.typesetter.dispose?.();
}
