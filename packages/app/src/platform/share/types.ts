/** A laptop has no share sheet: text is `copied` and a file is `downloaded`, and the screen should say so. */
export type ShareOutcome = 'shared' | 'copied' | 'downloaded' | 'cancelled';

export interface FileLabel {
  name: string;
  mimeType: string;
  /** Sent with the file, to an app that takes both. */
  caption?: string;
}

export interface ServerFile extends FileLabel {
  path: string;
}

/** Gives a request the user's headers, and rejects unless its reply is a success. */
type Exchange = (transmit: (headers: Record<string, string>) => Promise<Response>) => Promise<Response>;

export interface Sharing {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(file: FileLabel & ({ text: string } | { bytes: Uint8Array<ArrayBuffer> })): Promise<ShareOutcome>;
  /** Fetches the file from the server, then shares it. */
  shareDownload(file: ServerFile, exchange: Exchange): Promise<ShareOutcome>;
}
