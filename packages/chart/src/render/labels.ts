'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Label, Stage } from './stage';

import { Skia } from '@shopify/react-native-skia';

import { FONT_SIZE, TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { snap } from '../layout/projection';
import { FONT_FAMILY } from './fonts';
import { fillPaint } from './paints';

const UNWRAPPED_WIDTH = 1000;
/** The font leaves more room under its digits than over them, for vowel signs. */
const DIGITS_MIDDLE = 0.44;
const TAG_RADIUS = 3;

export function labelOf(stage: Stage, text: string, color: string): Label {
  const key = color + text;
  const known = stage.labels.get(key);
  if (known) return known;

  const textStyle = { color: Skia.Color(color), fontFamilies: [FONT_FAMILY], fontSize: FONT_SIZE };
  stage.typesetter.reset();
  const paragraph = stage.typesetter.pushStyle(textStyle).addText(text).build();
  paragraph.layout(UNWRAPPED_WIDTH);
  const label = { paragraph, width: paragraph.getLongestLine(), middle: paragraph.getHeight() * DIGITS_MIDDLE };
  stage.labels.set(key, label);
  return label;
}

export function drawLabel(canvas: SkCanvas, stage: Stage, label: Label, left: number, middle: number): void {
  label.paragraph.paint(canvas, snap(stage.scene.frame, left), snap(stage.scene.frame, middle - label.middle));
}

/** The box behind a label that starts at `left`. */
export function drawTagBox(
  canvas: SkCanvas,
  stage: Stage,
  place: { left: number; middle: number; width: number },
  color: string,
  opacity = 1,
): void {
  const rect = {
    x: snap(stage.scene.frame, place.left - TAG_PADDING),
    y: snap(stage.scene.frame, place.middle - TAG_HEIGHT / 2),
    width: place.width + 2 * TAG_PADDING,
    height: TAG_HEIGHT,
  };
  canvas.drawRRect({ rect, rx: TAG_RADIUS, ry: TAG_RADIUS }, fillPaint(stage.paints, color, opacity));
}
