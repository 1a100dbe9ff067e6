/** A file that the user chose, wherever it came from. Its bytes are read only when it is sent. */
export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** What the device says it is. The server judges by content. */
  type: string;
  /** A browser's handle on it, or its address on a phone. */
  source: Blob | string;
  appendTo(form: FormData, field: string): void;
}

export type FileFacts = Pick<PickedFile, 'name' | 'size' | 'type'>;

/** The app's own copies of picked files, since what a picker hands over does not outlast a restart. */
export interface FileShelf {
  put(id: string, file: PickedFile): Promise<void>;
  get(id: string, facts: FileFacts): Promise<PickedFile | undefined>;
  remove(id: string): Promise<void>;
}

export type DocumentSource = 'camera' | 'gallery' | 'files';

export interface Pickers {
  /** The sources worth offering on this device. */
  DOCUMENT_SOURCES: readonly DocumentSource[];
  /**
   * PDFs and pictures; none when the user backs out. `limit` is a hint that not every picker obeys.
   * Photos from the camera or gallery are drawn afresh, which shrinks them and drops their location.
   */
  pickDocuments(source: DocumentSource, limit: number): Promise<PickedFile[]>;
  /** One file of any type, since phones disagree on what a CSV file is. */
  pickDataFile(): Promise<PickedFile | null>;
}

export type PickFailureReason = 'permission_denied' | 'no_camera' | 'failed';

export class PickFailure extends Error {
  readonly reason: PickFailureReason;

  constructor(reason: PickFailureReason, cause: unknown) {
    super(`Picking a file ended: ${reason}`, { cause });
    this.name = 'PickFailure';
    this.reason = reason;
  }
}

// Enough to read the small print of an A4 bill, at a size that a weak network can send.
export const PHOTO_MAX_SIDE = 2400;
export const PHOTO_QUALITY = 0.8;
