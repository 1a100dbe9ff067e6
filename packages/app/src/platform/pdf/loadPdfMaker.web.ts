import type { PdfMaker } from './types';

import urduUrl from '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf?url';
import mainUrl from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf?url';

async function fetchFont(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The font was refused with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function loadPdfMaker(): Promise<PdfMaker> {
  const [{ drawPdf }, main, urdu] = await Promise.all([
    import('@tarazu/domain/paperPdf'),
    fetchFont(mainUrl),
    fetchFont(urduUrl),
  ]);
  return (...request) => drawPdf(...request, { main, urdu });
}
