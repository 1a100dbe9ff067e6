'worklet';

import type { SkColor, SkPaint } from '@shopify/react-native-skia';
import type { Dashes, Ink } from '../render/pen';

import { PaintStyle, Skia, TileMode } from '@shopify/react-native-skia';

/** Paints are made on first use and kept, since making one costs more than drawing with it. */
export type Paints = Map<string, SkPaint>;

function faded(color: string, opacity: number): SkColor {
  return Skia.Color(color).map((channel, index) => (index === 3 ? channel * opacity : channel));
}

function kept(paints: Paints, key: string, setUp: (paint: SkPaint) => void): SkPaint {
  let paint = paints.get(key);
  if (!paint) {
    paint = Skia.Paint();
    setUp(paint);
    paints.set(key, paint);
  }
  return paint;
}

export function fillPaint(paints: Paints, { color, opacity = 1 }: Ink): SkPaint {
  return kept(paints, `fill ${color} ${opacity}`, (paint) => paint.setColor(faded(color, opacity)));
}

export function rulePaint(paints: Paints, color: string, pattern: Dashes): SkPaint {
  return kept(paints, `${pattern} ${color}`, (paint) => {
    const dashes = Skia.PathEffect.MakeDash(pattern);
    paint.setColor(Skia.Color(color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(1);
    paint.setPathEffect(dashes);
    dashes.dispose();
  });
}

/** Triangles are not anti-aliased, so a line's strip fades out over `feather`, a share of its width, at each edge. */
export function stripPaint(paints: Paints, { color, opacity = 1 }: Ink, feather: number): SkPaint {
  return kept(paints, `strip ${color} ${feather} ${opacity}`, (paint) => {
    const across = Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      [0, opacity, opacity, 0].map((stop) => faded(color, stop)),
      [0, feather, 1 - feather, 1],
      TileMode.Clamp,
    );
    paint.setShader(across);
    across.dispose();
  });
}
