export interface Sms {
  to: string;
  text: string;
  /** India's carriers deliver only texts that match a template registered with them (DLT). */
  templateId: string | undefined;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}
