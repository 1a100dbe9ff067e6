import { pickers } from './pickers';

export type { DocumentSource, PickedFile, PickFailureReason } from './types';
export { fileShelf } from './shelf';
export { PickFailure } from './types';
export * from './upload';

export const { DOCUMENT_SOURCES, pickDataFile, pickDocuments } = pickers;
