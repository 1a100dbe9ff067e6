import type { SmsSender } from '.';
import type { Settings } from '../settings';

const TIMEOUT_MS = 10_000;
const UCS2 = '2';

/** Speaks Kannel's `sendsms` HTTP interface. */
export function createKannelSender(settings: Settings): SmsSender | null {
  const { SMS_URL, SMS_USERNAME = '', SMS_PASSWORD = '', SMS_SENDER = '', SMS_DLT_ENTITY_ID } = settings;
  if (!SMS_URL) return null;

  return {
    async send({ to, text, templateId }) {
      const url = new URL(SMS_URL);
      const fields = { username: SMS_USERNAME, password: SMS_PASSWORD, from: SMS_SENDER, to, text, charset: 'UTF-8' };
      for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
      if (/\P{ASCII}/u.test(text)) url.searchParams.set('coding', UCS2);
      if (SMS_DLT_ENTITY_ID && templateId) {
        url.searchParams.set('meta-data', `?smpp?dlt_entity_id=${SMS_DLT_ENTITY_ID}&dlt_template_id=${templateId}`);
      }

      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      const answer = await response.text();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}: ${answer}`);
    },
  };
}
