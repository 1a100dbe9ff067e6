import { pickers } from './pickers';

export type { DocumentSource, PickedFile, PickFailureReason } from './types';
export { PickFailure } from './types';
export * from './upload';

export const { DOCUMENT_SOURCES, pickDataFile, pickDocuments } = pickers;
