// The web view is handed one script and has no address to load a worker from. Loaded so, pdf.js works on the page's thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
