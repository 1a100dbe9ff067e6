export interface DocumentViewerProps {
  /** Where the server has it: `/documents/…`. */
  path: string;
  token: string;
  mimeType: string;
  /** The document's name, for screen readers. */
  title: string;
  background: string;
  /** The picture, or the PDF's first page, is on the screen. */
  onLoad(): void;
  onError(): void;
}
