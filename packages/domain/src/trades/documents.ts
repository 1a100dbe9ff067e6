import { Refusal } from '../messages';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_DOCUMENT_BYTES = 10 * BYTES_PER_MB;
export const MAX_DOCUMENTS_PER_TRADE = 10;
export const MAX_SLIPS_PER_TRUCK = 6;
export const MAX_FILE_NAME_LENGTH = 200;
/** What one user may add, over all their trades. */
export const UPLOAD_ALLOWANCE = { megabytes: 1024, days: 30 };
export const MAX_UPLOADS_PER_DAY = 200;

export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export function assertDocumentSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new Refusal('invalid', 'document_empty');
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw new Refusal('too_large', 'document_too_large');
}

export function assertDocumentType(mimeType: string | undefined): asserts mimeType is DocumentType {
  if (!DOCUMENT_TYPES.some((type) => type === mimeType)) throw new Refusal('unsupported', 'document_type_refused');
}

/** Spares the wait for the server's verdict where a file's name and stated type both say that it is something else. */
export function assertMayBeDocument({ name, type }: { name: string; type: string }): void {
  const ending = /\.([a-z][a-z\d]{1,4})$/.exec(name.toLowerCase())?.[1];
  const isLeftToServer = ending
    ? ['pdf', 'jpg', 'jpeg', 'png'].includes(ending)
    : ['', 'application/octet-stream'].includes(type);
  if (!isLeftToServer) assertDocumentType(type);
}

/** A truck's slips are counted apart from the trade's own documents. */
export function assertRoomForDocument(documentCount: number, truckId?: string | null): void {
  if (truckId && documentCount >= MAX_SLIPS_PER_TRUCK) {
    throw new Refusal('conflict', 'slips_full', { params: { limit: MAX_SLIPS_PER_TRUCK } });
  }
  if (documentCount >= MAX_DOCUMENTS_PER_TRADE) {
    throw new Refusal('conflict', 'documents_full', { params: { limit: MAX_DOCUMENTS_PER_TRADE } });
  }
}
