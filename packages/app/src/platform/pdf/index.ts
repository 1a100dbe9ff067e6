import { atom } from 'nanostores';

export type { PdfMaker } from './types';
export { loadPdfMaker } from './loadPdfMaker';

/** Set for those who print, so that a browser fetches the library and its font before they are needed offline. */
export const $mayMakePdfs = atom(false);
