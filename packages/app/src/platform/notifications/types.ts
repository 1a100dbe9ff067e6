export type NotificationPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface Notice {
  /** A notice with the id of one that is still showing replaces it. */
  id: string;
  title: string;
  body: string;
  /** On Android the user can silence each channel, and sees its name in the system's settings. */
  channel: { id: string; name: string; urgent: boolean };
  link: string;
  time: Date;
}

export type NoticeTap = Pick<Notice, 'id' | 'link'>;

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question, if it will still ask. */
  requestPermission(): Promise<NotificationPermission>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
  show(notice: Notice): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also hears the tap that started the app. Returns the way to stop listening. */
  onTap(listener: (tap: NoticeTap) => void): () => void;
}
