'worklet';

import type {
  SkCanvas,
  SkPaint,
  SkParagraph,
  SkParagraphBuilder,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Frame } from '../layout/frame';
import type { Pen } from '../render/pen';
import type { Paints } from './paints';
import type { Strip } from './strips';

import { BlendMode, ClipOp, Skia, VertexMode } from '@shopify/react-native-skia';

import { FONT_SIZE } from '../layout/frame';
import { snap } from '../layout/projection';
import { FONT_FAMILY } from './fonts';
import { fillPaint, rulePaint, stripPaint } from './paints';
import { stripOfPaths, stripOfRibbons } from './strips';

const MAX_KEPT_PARAGRAPHS = 300;
const UNWRAPPED_WIDTH = 1000;
/** The font leaves more room under its digits than over them, for vowel signs. */
const DIGITS_MIDDLE = 0.44;

/** What is kept from one drawing to the next. It is made and used on the UI thread only. */
export interface Supplies {
  typesetter: SkParagraphBuilder;
  paragraphs: Map<string, SkParagraph>;
  paints: Paints;
}

export function openSupplies(fonts: SkTypefaceFontProvider): Supplies {
  return { typesetter: Skia.ParagraphBuilder.Make({}, fonts), paragraphs: new Map(), paints: new Map() };
}

function forgetParagraphs({ paragraphs }: Supplies): void {
  paragraphs.forEach((paragraph) => paragraph.dispose());
  paragraphs.clear();
}

/** Frees Skia's own memory, which the garbage collector is in no hurry to do. */
export function closeSupplies(supplies: Supplies): void {
  forgetParagraphs(supplies);
  supplies.paints.forEach((paint) => paint.dispose());
}

/** Text is set as a paragraph because Skia's plain text does not join Devanagari. */
function paragraphOf({ typesetter, paragraphs }: Supplies, text: string, color: string): SkParagraph {
  const known = paragraphs.get(color + text);
  if (known) return known;

  const textStyle = { color: Skia.Color(color), fontFamilies: [FONT_FAMILY], fontSize: FONT_SIZE };
  typesetter.reset();
  const paragraph = typesetter.pushStyle(textStyle).addText(text).build();
  paragraph.layout(UNWRAPPED_WIDTH);
  paragraphs.set(color + text, paragraph);
  return paragraph;
}

function drawStrip(canvas: SkCanvas, strip: Strip, paint: SkPaint): void {
  if (strip.length === 0) return;
  // Texture x runs from one edge of the strip to the other, which is what `stripPaint` shades by.
  const texture = strip.map((_, index) => ({ x: index & 1, y: index & 2 }));
  const mesh = Skia.MakeVertices(VertexMode.TriangleStrip, strip, texture);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  mesh.dispose();
}

/** A pen for one drawing. */
export function skiaPen(canvas: SkCanvas, frame: Frame, supplies: Supplies): Pen {
  const { paints } = supplies;
  const pixel = 1 / frame.pixelRatio;
  if (supplies.paragraphs.size > MAX_KEPT_PARAGRAPHS) forgetParagraphs(supplies);

  return {
    box: (rect, ink, cornerRadius) => {
      if (cornerRadius) canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, fillPaint(paints, ink));
      else canvas.drawRect(rect, fillPaint(paints, ink));
    },
    dot: ({ x, y }, radius, color) => canvas.drawCircle(x, y, radius, fillPaint(paints, { color })),
    rule: (from, to, color, dashes) => canvas.drawLine(from.x, from.y, to.x, to.y, rulePaint(paints, color, dashes)),
    paths: (paths, ink, width) => {
      const feather = Math.min(pixel / (width + pixel), 0.5);
      drawStrip(canvas, stripOfPaths(paths, width + pixel), stripPaint(paints, ink, feather));
    },
    ribbons: (ribbons, ink) => drawStrip(canvas, stripOfRibbons(ribbons), fillPaint(paints, ink)),
    write: (text, { x, y }, color) => {
      const paragraph = paragraphOf(supplies, text, color);
      paragraph.paint(canvas, x, snap(frame, y - paragraph.getHeight() * DIGITS_MIDDLE));
    },
    widthOf: (text) => paragraphOf(supplies, text, 'black').getLongestLine(),
    within: (box, shift, draw) => {
      canvas.save();
      canvas.clipRect(box, ClipOp.Intersect, false);
      canvas.translate(shift, 0);
      draw();
      canvas.restore();
    },
  };
}
