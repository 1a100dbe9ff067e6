import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { noop, range } from 'es-toolkit';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';

import './pdfWorker';

// A page stays sharp up to this zoom, within 12 MB of pixels.
const SHARP_ZOOM = 2;
const MAX_PAGE_PIXELS = 3_000_000;
const MAX_PAGES = 1000;
const PAGE_VIEW_STYLE =
  'flex: none; width: 100%; max-width: 900px; margin: 0 auto 8px; background: #fff; aspect-ratio: 210 / 297';

const DECODER_URLS: Record<string, string> = { 'jbig2.wasm': jbig2Url, 'openjpeg.wasm': openJpegUrl };

/** Office scanners pack their pages in formats that pdf.js needs these decoders for. */
class BundledDecoders {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = DECODER_URLS[filename];
    if (!url) throw new Error(`${filename} is not bundled`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

interface PageView {
  element: HTMLElement;
  draw(): Promise<void>;
  erase(): void;
}

function createPageView(pdf: PDFDocumentProxy, pageNumber: number, title: string): PageView {
  const element = document.createElement('div');
  element.style.cssText = PAGE_VIEW_STYLE;
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', `${title} ${pageNumber}/${pdf.numPages}`);
  let drawing: Promise<void> | null = null;

  async function paint(): Promise<void> {
    const canvas = document.createElement('canvas');
    canvas.style.cssText = 'display: block; width: 100%';
    element.replaceChildren(canvas);
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const sharpScale = (element.clientWidth * devicePixelRatio * SHARP_ZOOM) / width || 1;
    const viewport = page.getViewport({ scale: Math.min(sharpScale, Math.sqrt(MAX_PAGE_PIXELS / (width * height))) });
    element.style.aspectRatio = `${width} / ${height}`;
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    page.cleanup();
  }

  return {
    element,
    draw: () => (drawing ??= paint()),
    erase() {
      drawing = null;
      element.replaceChildren();
    },
  };
}

/** Only the pages near the screen hold pixels, so a long PDF fits in a cheap phone's memory. */
function drawWhileNear(view: PageView, container: HTMLElement, signal: AbortSignal): void {
  const observer = new IntersectionObserver(
    // A damaged later page stays blank, and the rest can still be read.
    (changes) => (changes.at(-1)?.isIntersecting ? view.draw().catch(noop) : view.erase()),
    { root: container, rootMargin: '100% 0px' },
  );
  observer.observe(view.element);
  signal.addEventListener('abort', () => observer.disconnect());
}

/** Resolves once the first page is drawn. */
export async function showPdf(container: HTMLElement, file: Blob, title: string, signal: AbortSignal): Promise<void> {
  const data = await file.arrayBuffer();
  signal.throwIfAborted();
  const opening = getDocument({
    data,
    isEvalSupported: false,
    useWorkerFetch: false,
    BinaryDataFactory: BundledDecoders,
    verbosity: 0,
  });
  signal.addEventListener('abort', () => void opening.destroy());
  const pdf = await opening.promise;

  const views = range(Math.min(pdf.numPages, MAX_PAGES)).map((index) => createPageView(pdf, index + 1, title));
  container.append(...views.map((view) => view.element));
  await views[0]?.draw();
  for (const view of views) drawWhileNear(view, container, signal);
}
