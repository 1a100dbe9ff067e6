// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- an ambient module cannot be imported
/// <reference path="./fontFile.d.ts" />
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import fontFile from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import { loadData } from '@shopify/react-native-skia';

import { fontsFrom } from './fonts';

/** Phones differ in their fonts, so the chart brings one that has Latin, Devanagari and ₹. */
export async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const fonts = await loadData(fontFile, fontsFrom);
  if (!fonts) throw new Error("The chart's font could not be loaded.");
  return fonts;
}
