/** A laptop has no share sheet: text is `copied` and a file is `downloaded`, and the screen should say so. */
export type ShareOutcome = 'shared' | 'copied' | 'downloaded' | 'cancelled';

export interface FileLabel {
  name: string;
  mimeType: string;
  /** Sent with the file, to an app that takes both. */
  caption?: string;
}

export interface Sharing {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(file: FileLabel & ({ text: string } | { bytes: Uint8Array<ArrayBuffer> })): Promise<ShareOutcome>;
  /** Fetches `path` from the server as the signed-in user, then shares it. Rejects if the server refuses. */
  shareDownload(file: FileLabel & { path: string; token: string }): Promise<ShareOutcome>;
}
