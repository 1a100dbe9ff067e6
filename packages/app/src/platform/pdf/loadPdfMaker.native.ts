import type { PdfMaker } from './types';

import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import urduFile from '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf';
import mainFile from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import { Image } from 'react-native';

import { isServed, readShippedAsset } from '../readAsset';

async function readFont(file: typeof mainFile): Promise<Uint8Array> {
  const { uri } = Image.resolveAssetSource(file);
  if (isServed(uri)) return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return fromBase64(await readShippedAsset(uri, 'ttf'));
}

export async function loadPdfMaker(): Promise<PdfMaker> {
  // pdfkit needs one as it loads, and Hermes has none.
  Object.assign(globalThis, { TextDecoder });
  const [{ drawPdf }, main, urdu] = await Promise.all([
    import('@tarazu/domain/paperPdf'),
    readFont(mainFile),
    readFont(urduFile),
  ]);
  return (...request) => drawPdf(...request, { main, urdu });
}
