import type { PdfMaker } from './types';

import fontUrl from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf?url';

async function fetchFont(): Promise<Uint8Array> {
  const response = await fetch(fontUrl);
  if (!response.ok) throw new Error(`The font was refused with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function loadPdfMaker(): Promise<PdfMaker> {
  const [{ drawPdf }, font] = await Promise.all([import('@tarazu/domain/paperPdf'), fetchFont()]);
  return (...request) => drawPdf(...request, font);
}
