import type { SkData, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { Skia } from '@shopify/react-native-skia';

export const FONT_FAMILY = 'Chart';

export function fontsFrom(file: SkData): SkTypefaceFontProvider {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(file);
  if (!typeface) throw new Error("The chart's font could not be read.");
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, FONT_FAMILY);
  return fonts;
}
