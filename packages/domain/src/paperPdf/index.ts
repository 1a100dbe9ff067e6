// pdfkit is large, so this folder is loaded only when a PDF is asked for.
export { drawPdf } from './drawPdf';
