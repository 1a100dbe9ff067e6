import type { Language } from '@tarazu/domain/format';
import type { Platform } from '#platform';
import type { RateLimit } from '#platform/limits';

import { CODE_MINUTES, isPhoneNumber } from '@tarazu/domain/accounts';
import { BASE_LANGUAGE } from '@tarazu/domain/format';
import { translator } from '@tarazu/domain/languages';
import { Refusal } from '@tarazu/domain/messages';
import { codeTemplateSetting } from '#platform/settings';
import { issueCode, newCode } from './codes';

const PER_CONTACT: RateLimit = { name: 'codes-contact', times: 5, perMinutes: 10 };
const PER_CONTACT_DAILY: RateLimit = { name: 'codes-contact-day', times: 20, perMinutes: 24 * 60 };

function wordCode(code: string, language: Language): { subject: string; text: string } {
  const t = translator(language);
  const values = { code, minutes: CODE_MINUTES };
  return { subject: t('accounts.codeMessage.subject', values), text: t('accounts.codeMessage.text', values) };
}

function senderFor({ mail, sms, settings }: Platform, to: string, language: Language): (code: string) => Promise<void> {
  if (!isPhoneNumber(to)) {
    if (!mail) throw new Refusal('invalid', 'mail_not_set_up', { field: 'contact' });
    return (code) => mail.send({ to, ...wordCode(code, language) });
  }

  if (!sms) throw new Refusal('invalid', 'sms_not_set_up', { field: 'contact' });
  const templateId = (of: Language): string | undefined => settings[codeTemplateSetting(of)];
  // A carrier would drop a Hindi text sent under the English template.
  const written = templateId(BASE_LANGUAGE) && !templateId(language) ? BASE_LANGUAGE : language;
  return (code) => sms.send({ to, text: wordCode(code, written).text, templateId: templateId(written) });
}

/** Never looks at whether the contact has an account, so the answer cannot show it. */
export async function sendCode(
  platform: Platform,
  contact: string,
  language: Language,
  address: string,
): Promise<void> {
  const send = senderFor(platform, contact, language);
  // Mobile carriers put many phones behind one address, so that limit is far looser.
  const perAddress: RateLimit = { name: 'codes-address', times: platform.settings.CODES_PER_ADDRESS, perMinutes: 10 };
  await platform.limits.spend(perAddress, address);
  await platform.limits.spend(PER_CONTACT, contact);
  await platform.limits.spend(PER_CONTACT_DAILY, contact);

  const code = newCode();
  // A code that never left must neither replace the one that did, nor count against its contact.
  await send(code).catch(async (err: unknown) => {
    platform.log.error({ err }, 'sign-in code not sent');
    for (const limit of [PER_CONTACT, PER_CONTACT_DAILY]) await platform.limits.refund(limit, contact);
    throw new Refusal('unavailable', 'code_not_sent');
  });
  await issueCode(platform.db, contact, platform.now(), code);
}
