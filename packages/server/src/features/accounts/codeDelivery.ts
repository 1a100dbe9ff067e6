import type { Language } from '@tarazu/domain/format';
import type { Wording } from '@tarazu/domain/messages';
import type { Platform } from '#platform';
import type { RateLimit } from '#platform/limits';

import { CODE_MINUTES, isPhoneNumber } from '@tarazu/domain/accounts';
import { fillWording, Refusal } from '@tarazu/domain/messages';
import { issueCode } from './codes';

// Mobile carriers put many phones behind one address, so that limit is far looser.
const PER_ADDRESS: RateLimit = { name: 'codes-address', times: 300, perMinutes: 10 };
const PER_CONTACT: RateLimit = { name: 'codes-contact', times: 5, perMinutes: 10 };
const PER_CONTACT_DAILY: RateLimit = { name: 'codes-contact-day', times: 20, perMinutes: 24 * 60 };

const SUBJECT: Wording = { en: '{code} is your Tarazu code', hi: '{code} आपका तराज़ू कोड है' };
// Operators register these sentences as DLT templates, so changing them stops their SMS.
const BODY: Wording = {
  en: '{code} is your Tarazu code. It works for {minutes} minutes. Do not share it with anyone.',
  hi: '{code} आपका तराज़ू कोड है। {minutes} मिनट तक मान्य। किसी को न बताएँ।',
};

function senderFor({ mail, sms, settings }: Platform, to: string, language: Language): (code: string) => Promise<void> {
  const word = (wording: Wording, code: string): string =>
    fillWording(wording, language, { code, minutes: CODE_MINUTES });
  if (!isPhoneNumber(to)) {
    if (!mail) throw new Refusal('invalid', 'mail_not_set_up', { field: 'contact' });
    return (code) => mail.send({ to, subject: word(SUBJECT, code), text: word(BODY, code) });
  }

  if (!sms) throw new Refusal('invalid', 'sms_not_set_up', { field: 'contact' });
  const templateIds = { en: settings.SMS_DLT_TEMPLATE_ID, hi: settings.SMS_DLT_TEMPLATE_ID_HI };
  // A carrier would drop a Hindi text sent under the English template.
  const written = templateIds.en && !templateIds[language] ? 'en' : language;
  return (code) =>
    sms.send({
      to,
      text: fillWording(BODY, written, { code, minutes: CODE_MINUTES }),
      templateId: templateIds[written],
    });
}

/** Never looks at whether the contact has an account, so the answer cannot show it. */
export async function sendCode(
  platform: Platform,
  contact: string,
  language: Language,
  address: string,
): Promise<void> {
  const send = senderFor(platform, contact, language);
  await platform.limits.spend(PER_ADDRESS, address);
  await platform.limits.spend(PER_CONTACT, contact);
  await platform.limits.spend(PER_CONTACT_DAILY, contact);

  await send(await issueCode(platform.db, contact, platform.now())).catch((err: unknown) => {
    platform.log.error({ err }, 'sign-in code not sent');
    throw new Refusal('unavailable', 'code_not_sent');
  });
}
