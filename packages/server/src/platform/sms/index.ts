import type { Language } from '@tarazu/domain/format';

/** Fixed by the DLT templates that operators have registered, so a new language does not join them. */
export const SMS_LANGUAGES: Language[] = ['hi', 'en'];

export interface Sms {
  to: string;
  text: string;
  /** India's carriers deliver only texts that match a template registered with them (DLT). */
  templateId: string | undefined;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}
